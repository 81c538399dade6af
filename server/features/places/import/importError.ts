/** A file or download that cannot be imported. The message completes "… because". */
export class ImportError extends Error {}

/** Keys that the server made for itself. */
export interface Secrets {
  name: 'signInHashes';
  value: string;
}

/** When a job that runs seldom is next due. */
export interface JobTimes {
  job: string;
  dueAt: number;
}

import type { ServerUrl } from '../../types/platform';

export const serverUrl: ServerUrl = () => window.location.origin;

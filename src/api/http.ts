import axios, { type AxiosResponse } from 'axios';
import { serverUrl } from '../utils/platform/serverUrl';

const TIMEOUT_MS = 10_000;

export interface HttpRequest {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  params?: object;
  body?: unknown;
}

/** Resolves with whatever the server answers, and with null when no answer comes. */
export async function send(
  { body, ...request }: HttpRequest,
  token: string | null,
): Promise<AxiosResponse<unknown> | null> {
  try {
    return await axios.request({
      ...request,
      baseURL: serverUrl(),
      data: body,
      // Without `false`, axios labels a request that has no body as a form.
      headers: {
        Authorization: token && `Bearer ${token}`,
        'Content-Type': body !== undefined && 'application/json',
      },
      timeout: TIMEOUT_MS,
      validateStatus: null,
    });
  } catch (error) {
    if (axios.isAxiosError(error)) return null;
    throw error;
  }
}

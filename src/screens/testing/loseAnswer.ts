import axios, { AxiosError } from 'axios';

/** The next write reaches the server, and its answer never comes back. */
export function loseNextAnswer(): void {
  const request = axios.request.bind(axios);
  const spy = jest.spyOn(axios, 'request').mockImplementation(async (config) => {
    if ((config.method ?? 'GET') === 'GET') return request(config);
    spy.mockRestore();
    await request(config);
    throw new AxiosError();
  });
}

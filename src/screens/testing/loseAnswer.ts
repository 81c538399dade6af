import axios, { AxiosError } from 'axios';

/** The next writes reach the server, and their answers never come back. The app tries a write twice. */
export function loseAnswers(count = 2, onceDone?: Promise<unknown>): void {
  const request = axios.request.bind(axios);
  let left = count;
  const spy = jest.spyOn(axios, 'request').mockImplementation(async (config) => {
    if ((config.method ?? 'GET') === 'GET') return request(config);
    if (--left === 0) spy.mockRestore();
    await request(config);
    await onceDone;
    throw new AxiosError();
  });
}

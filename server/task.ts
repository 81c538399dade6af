import type { AppContext } from './context';

export type Print = (line: string) => void;

/** The work of a command. `Args` must survive JSON, and its paths must be absolute. */
export interface Task<Args> {
  name: string;
  run(context: AppContext, args: Args, print: Print): Promise<void>;
}

import type { AppContext } from './context';
import type { Opening } from './db/database';

export type Print = (line: string) => void;

/** The work of a command. `Args` must survive JSON, and its paths must be absolute. */
export interface Task<Args> {
  name: string;
  opening: Opening;
  run(context: AppContext, args: Args, print: Print): Promise<void>;
}

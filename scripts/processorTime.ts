import { readFileSync } from 'node:fs';

const MS_PER_TICK = 10;

/** The processor time of a process and its children, living or dead, in milliseconds. Linux only. */
export function processorTime(pid: number | string): number {
  const fields = readFileSync(`/proc/${pid}/stat`, 'utf8').split(') ')[1]?.split(' ') ?? [];
  const ticks = fields.slice(11, 15).reduce((sum, field) => sum + Number(field), 0);
  const children = readFileSync(`/proc/${pid}/task/${pid}/children`, 'utf8').match(/\d+/g) ?? [];
  return children.reduce((sum, child) => sum + processorTime(child), ticks * MS_PER_TICK);
}

/** The same for all of a PostgreSQL server's processes. */
export function postgresTime({ dataDir }: { dataDir: string }): number {
  return processorTime(parseInt(readFileSync(`${dataDir}/postmaster.pid`, 'utf8')));
}

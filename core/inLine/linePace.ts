import { groupBy } from '../forecast/groupBy';
import { median } from '../rules/median';
import { MINUTE } from '../time/durations';

const FEWEST_REPORTS = 3;
const FEWEST_PEOPLE = 2;
/** Paces agree while neither is more than this many times the other. */
const AGREEMENT = 2;

export interface CountedReport {
  personId: string;
  waitMin: number;
  peopleCount: number;
}

const msPerPerson = ({ waitMin, peopleCount }: CountedReport): number =>
  (waitMin * MINUTE) / peopleCount;

/** The wait that each person in a line adds. Null unless most of its reporters agree on it. */
export function minutesPerPerson(reports: readonly CountedReport[]): number | null {
  const voices = [...groupBy(reports, ({ personId }) => personId).values()].flatMap(
    (own) => median(own.map(msPerPerson)) ?? [],
  );
  const pace = median(voices);
  if (pace === null || reports.length < FEWEST_REPORTS || voices.length < FEWEST_PEOPLE)
    return null;
  const agreeing = voices.filter((own) => own <= pace * AGREEMENT && pace <= own * AGREEMENT);
  return 2 * agreeing.length > voices.length ? pace / MINUTE : null;
}

import type { Viewer } from '../people/viewer';

/** One entry for each connection that has a line open. A guest's is null. */
type ListViewers = (lineId: string) => (Viewer | null)[];

/** Who has a line open on this instance, for the features that know nothing of sockets. */
export class Audience {
  private listViewers: ListViewers = () => [];

  readFrom(listViewers: ListViewers): void {
    this.listViewers = listViewers;
  }

  /** A person counts once, however many phones or accounts they have. A guest counts by connection. */
  countOthers(lineId: string, { personId }: Viewer): number {
    const everyone = this.listViewers(lineId).map((viewer, index) => viewer?.personId ?? index);
    return new Set(everyone.filter((one) => one !== personId)).size;
  }
}

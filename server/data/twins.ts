import type { Place } from '../../core/contract/places';
import { identityOf, SameAddresses, SameNames } from './folding';
import { PointGrid } from './pointGrid';

/** A name that is cut short means a place only to someone at its door. */
const AT_THE_DOOR_M = 30;

/** Finds the known place that a user means by the name they gave a dropped pin. */
export class Twins {
  private readonly names = new SameNames();
  private readonly addresses = new SameAddresses();
  private readonly byFirstWord = new PointGrid<Place>();

  constructor(known: Iterable<Place>) {
    for (const place of known) this.add(place);
  }

  add(place: Place): void {
    const identity = identityOf(place);
    this.names.add(identity);
    this.addresses.add(identity);
    if (!identity.family) this.byFirstWord.add(place, identity.words[0]);
  }

  find(pin: Omit<Place, 'id'>): Place | undefined {
    const identity = identityOf(pin);
    const { words } = identity;
    const asRestroom = words.includes('restroom') && identityOf({ ...pin, kind: 'restroom' });
    return (
      this.names.find(identity) ??
      (asRestroom ? this.names.find(asRestroom) : this.addresses.find(identity)) ??
      (words.length > 0 ? this.withLongerName(pin, words) : undefined)
    );
  }

  /** "Katz's" is "Katz's Delicatessen". */
  private withLongerName(pin: Omit<Place, 'id'>, words: readonly string[]): Place | undefined {
    return this.byFirstWord.nearest(pin, AT_THE_DOOR_M, words[0], (known) => {
      const knownWords = identityOf(known).words;
      return words.every((word, at) => word === knownWords[at]);
    });
  }
}

import { v5 as uuidV5, parse } from 'uuid';
import type { Place } from '../../core/contract/places';

const NAMESPACE = parse('5f0c1f0e-8a57-4c1b-9a53-6d2e7b1c4a90');

/** Derives the id from the place, so that every instance and every import agrees on it. */
export function withId({ name, address, lat, lon, kind }: Omit<Place, 'id'>): Place {
  const id = uuidV5(Buffer.from(JSON.stringify([name, lat, lon, kind])), NAMESPACE);
  return { id, name, address, lat, lon, kind };
}

import { randomUUID } from 'node:crypto';
import type { TargetType } from '../../core/contract/targets';
import { ok, type Answer, type Client } from './client';

type Thing = { id: string };

export const target = (targetType: TargetType, { id }: Thing) => ({ targetType, targetId: id });

export function save(person: Client, line: Thing, fields: object = {}): Promise<Answer> {
  return person.put('/saved', { ...target('line', line), saved: true, ...fields });
}

export async function savedItems(person: Client): Promise<Answer['body'][]> {
  return (await ok(person.get('/saved'))).items;
}

export function review(person: Client, line: Thing, fields: object = {}): Promise<Answer> {
  return person.post('/reviews', {
    lineId: line.id,
    stars: 4,
    worthIt: true,
    actualWaitMin: 30,
    ...fields,
  });
}

/** Sends one chat message over a socket of its own, and gives the acknowledgement. */
export async function say(
  person: Client,
  line: Thing,
  text: string,
  id: string = randomUUID(),
): Promise<Answer['body']> {
  const listener = await person.listen();
  return listener
    .send('message', { id, lineId: line.id, text })
    .finally(() => listener.socket.close());
}

export function plan(
  person: Client,
  stops: object[],
  fields: object = {},
  id: string = randomUUID(),
): Promise<Answer> {
  return person.put(`/itineraries/${id}`, {
    name: 'Saturday',
    date: '2027-01-15',
    stops,
    ...fields,
  });
}

import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import type { Message, MessagePage } from '../../core/contract/chat';
import type { User } from '../../core/contract/account';
import type { City, Person } from './City';

export async function named(city: City, displayName: string): Promise<Person> {
  const person = await city.person();
  return { ...person, user: await city.call<User>('PATCH /me', person, { displayName }) };
}

/** Posts the texts in order, and answers with the last message. Throws on a refusal. */
export async function say(
  city: City,
  { token }: Person,
  line: { id: string },
  ...texts: string[]
): Promise<Message> {
  const socket = io(city.server.url, {
    transports: ['websocket'],
    forceNew: true,
    auth: { token },
  });
  try {
    const answers = await Promise.all(
      texts.map((text) =>
        socket.emitWithAck('message', { id: randomUUID(), lineId: line.id, text }),
      ),
    );
    const refusal = answers.find((answer) => 'code' in answer);
    if (refusal) throw new Error(`message: ${refusal.message}`);
    return answers.at(-1);
  } finally {
    socket.disconnect();
  }
}

/** The chat as the server has it, oldest first. */
export async function storedTexts(city: City, line: { id: string }): Promise<string[]> {
  const { messages } = await city.call<MessagePage>(`GET /lines/${line.id}/messages`);
  return messages.map(({ text }) => text);
}

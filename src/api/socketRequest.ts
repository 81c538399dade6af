import { type AppSocket, connectedSocket } from './socket';

const ANSWER_TIMEOUT_MS = 5000;

/** Resolves with the server's acknowledgement, and with null when there is no socket or no answer. */
export async function askSocket<Answer>(
  ask: (socket: ReturnType<AppSocket['timeout']>) => Promise<Answer>,
): Promise<Answer | null> {
  const socket = connectedSocket();
  return socket ? ask(socket.timeout(ANSWER_TIMEOUT_MS)).catch(() => null) : null;
}

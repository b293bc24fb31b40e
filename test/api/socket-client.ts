import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';

export const SOCKET_POLL_OPTIONS = { timeout: 30_000 };

/** Connects until the test ends, and records every leaderboard update. */
export async function connectSocket(url: string, token: unknown) {
  const socket: Socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  const updates = [];
  socket.on('leaderboard:update', (update) => updates.push(update));
  await new Promise<void>((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  return {
    socket,
    updates,
    subscribe: (subscription: unknown) => socket.emitWithAck('leaderboard:subscribe', subscription),
  };
}

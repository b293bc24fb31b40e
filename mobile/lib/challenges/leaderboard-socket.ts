import type { ApiFailure, LeaderboardEntry } from '@sunbula/core';
import { io } from 'socket.io-client';

interface SubscriptionOptions {
  apiUrl: string;
  token: string;
  challengeId: string;
  childId: string;
  onEntries(entries: LeaderboardEntry[]): void;
  onSubscriptionChange(isSubscribed: boolean): void;
}

/** Follows one challenge across reconnections. Returns the function that closes the socket. */
export function subscribeToLeaderboard({
  apiUrl,
  token,
  challengeId,
  childId,
  onEntries,
  onSubscriptionChange,
}: SubscriptionOptions): () => void {
  // socket.io would read a path in `apiUrl` as a namespace.
  const { origin, pathname } = new URL(apiUrl);
  const socket = io(origin, {
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    auth: { token },
    // HTTP long-polling would need sticky sessions between server instances.
    transports: ['websocket'],
    forceNew: true,
  });
  socket.on('connect', () => {
    socket.emit('leaderboard:subscribe', { challengeId, childId }, ({ error }: Partial<ApiFailure>) =>
      onSubscriptionChange(!error),
    );
  });
  socket.on('disconnect', () => onSubscriptionChange(false));
  socket.on('leaderboard:update', (update: { challengeId: string; entries: LeaderboardEntry[] }) => {
    if (update.challengeId === challengeId) onEntries(update.entries);
  });
  return () => void socket.disconnect();
}

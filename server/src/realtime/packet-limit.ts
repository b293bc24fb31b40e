import type { Socket } from 'socket.io';

export const MAX_PACKETS_PER_MINUTE = 60;

/** Closes a connection that exceeds the limit, before socket.io decodes any more of its packets. */
export function limitPacketRate(connection: Socket['conn']): void {
  let packetCount = 0;
  const resetTimer = setInterval(() => (packetCount = 0), 60_000).unref();
  connection.once('close', () => clearInterval(resetTimer));
  connection.on('packet', () => {
    if (++packetCount > MAX_PACKETS_PER_MINUTE) connection.close(true);
  });
}

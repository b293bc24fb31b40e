import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { StandIn } from './stand-in';

/** Serves `standIn` and its media on a free port. While it is offline, connections are dropped. */
export async function listenOnLoopback({ state, switches, handleRequest }: StandIn) {
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    if (switches.isOffline) return request.socket.destroy();
    if (state.media.has(url)) return response.end(state.media.get(url));
    const { status, bodyText } = await handleRequest({
      method,
      url,
      authorization: headers.authorization,
      bodyText: await text(request),
    });
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(bodyText);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}

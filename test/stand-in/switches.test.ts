import { expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '@/lib/api';
import { listenOnLoopback } from './http-server';
import { createStandIn } from './stand-in';

/** The app's own client, over real HTTP. */
async function connectClient() {
  const standIn = createStandIn();
  const server = await listenOnLoopback(standIn);
  onTestFinished(server.close);
  const api = createApiClient({
    apiUrl: server.url,
    getToken: () => null,
    onReachabilityChange() {},
    onUnauthenticated() {},
  });
  return { api, switches: standIn.switches };
}

test('the offline switch drops connections', async () => {
  const { api, switches } = await connectClient();
  switches.isOffline = true;
  await expect(api.get('/health')).rejects.toMatchObject({ code: 'unreachable' });
  switches.isOffline = false;
  await expect(api.get('/health')).resolves.toBeDefined();
});

test('the refusal switch answers the selected requests with its status', async () => {
  const { api, switches } = await connectClient();
  switches.getRefusalStatus = ({ method }) => (method === 'POST' ? 503 : undefined);
  await expect(api.post('/auth/signin', {})).rejects.toMatchObject({ status: 503 });
  await expect(api.get('/health')).resolves.toBeDefined();
});

test('the delay switch holds the response', async () => {
  const { api, switches } = await connectClient();
  switches.delayMs = 200;
  const response = api.get('/health');
  expect(await Promise.race([response, new Promise((resolve) => setTimeout(resolve, 100, 'pending'))])).toBe(
    'pending',
  );
  await expect(response).resolves.toBeDefined();
});

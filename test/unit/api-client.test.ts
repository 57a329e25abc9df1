import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { expect, onTestFinished, test, vi } from 'vitest';

import { createApiClient } from '../../mobile/src/api-client/client';

const UNAUTHENTICATED_BODY = JSON.stringify({ code: 'unauthenticated', message: 'Unknown token' });

async function createClientFor(listener: RequestListener, options = {}) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return createApiClient({ baseUrl, getToken: () => 'token', ...options });
}

test('an unanswered request fails with "timeout"', async () => {
  const api = await createClientFor(() => undefined);

  await expect(api.request('GET /me', { timeout: 50 })).rejects.toMatchObject({ code: 'timeout' });
});

test('a dropped connection fails with "network"', async () => {
  const api = await createClientFor((request) => request.socket.destroy());

  await expect(api.request('GET /me')).rejects.toMatchObject({ code: 'network' });
});

test('a proxy error page fails with "unavailable"', async () => {
  const api = await createClientFor((_request, response) => response.writeHead(502).end('<html>'));

  await expect(api.request('GET /me')).rejects.toMatchObject({ code: 'unavailable' });
});

test('a path parameter from a deep link cannot change the route', async () => {
  const api = await createClientFor((request, response) => response.end(request.url));

  const requestedPath = await api.request('GET /vehicles/:id', { params: { id: '../me?a' } });

  expect(requestedPath).toBe('/vehicles/..%2Fme%3Fa');
});

test.each([
  { currentToken: 'token', rejectionCount: 1 },
  { currentToken: 'newer-token', rejectionCount: 0 },
])(
  'a 401 rejects only the token that was sent: $currentToken',
  async ({ currentToken, rejectionCount }) => {
    const getToken = vi.fn().mockReturnValueOnce('token').mockReturnValue(currentToken);
    const onTokenRejected = vi.fn();
    const api = await createClientFor(
      (_request, response) => response.writeHead(401).end(UNAUTHENTICATED_BODY),
      { getToken, onTokenRejected },
    );

    await expect(api.request('GET /me')).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(onTokenRejected).toHaveBeenCalledTimes(rejectionCount);
  },
);

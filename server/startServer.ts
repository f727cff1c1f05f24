import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';

/** Bounds how long a stalled upload can occupy one of the concurrent request slots. */
const UPLOAD_TIMEOUT_MS = 27_000;
const CONNECTION_CHECK_INTERVAL_MS = 1_000;

export interface RunningServer {
  port: number;
  /** Stops listening, and lets the active requests finish. */
  stopListening: () => void;
  /** Stops listening, and aborts the active requests. */
  close: () => Promise<void>;
}

/** Listens on every interface unless `host` is given. A `port` of 0 selects a free port. */
export async function startServer(
  app: Hono,
  address: { port: number; host?: string },
): Promise<RunningServer> {
  const server = createServer(
    {
      requestTimeout: UPLOAD_TIMEOUT_MS,
      connectionsCheckingInterval: CONNECTION_CHECK_INTERVAL_MS,
    },
    // Automatic cleanup closes the socket 500 ms after an early 401 or 429, which a phone that is
    // still uploading reports as a network failure. Without it, Node discards the rest of the body.
    getRequestListener(app.fetch, { autoCleanupIncoming: false }),
  );
  await once(server.listen(address), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    stopListening: () => void server.close(),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

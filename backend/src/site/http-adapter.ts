import { ExpressAdapter } from '@nestjs/platform-express';
import type { Express, Response } from 'express';
import { createServer, IncomingMessage, ServerResponse } from 'node:http';
import { gzip, gzipSync } from 'node:zlib';

const SMALLEST_TO_COMPRESS = 1024;
/** Below this, handing the work to another thread costs more than the work. */
const SMALLEST_FOR_A_THREAD = 16 * 1024;
const FASTEST = { level: 1 };
/** Longer than proxies keep an idle connection, so that none reuses one that we are closing. */
const KEEP_ALIVE_MS = 125_000;

function finish(response: Response, body: Buffer): Response {
  return response.setHeader('Content-Length', body.length).end(body);
}

/** For replies of our sizes, one call to zlib costs a fraction of a compressing stream. */
function sendJson(this: Response, value: unknown): Response {
  const body = Buffer.from(JSON.stringify(value));
  this.setHeader('Content-Type', 'application/json; charset=utf-8');
  this.setHeader('Vary', 'Accept-Encoding');
  if (body.length < SMALLEST_TO_COMPRESS || !this.req.acceptsEncodings('gzip')) {
    return finish(this, body);
  }
  this.setHeader('Content-Encoding', 'gzip');
  if (body.length < SMALLEST_FOR_A_THREAD) {
    return finish(this, gzipSync(body, FASTEST));
  }
  gzip(body, FASTEST, (error, packed) => (error ? this.destroy(error) : finish(this, packed)));
  return this;
}

/**
 * Express swaps the prototype of every request and response, which keeps V8 from optimising any
 * code that touches them. Here they are made with Express's prototypes, so the swap does nothing.
 */
export class HttpAdapter extends ExpressAdapter {
  override initHttpServer(): void {
    const express = this.getInstance<Express>();
    class Incoming extends IncomingMessage {}
    class Outgoing extends ServerResponse<Incoming> {}
    express.request = Object.setPrototypeOf(Incoming.prototype, express.request);
    express.response = Object.setPrototypeOf(Outgoing.prototype, express.response);
    express.response.json = sendJson;
    this.httpServer = createServer(
      {
        IncomingMessage: Incoming,
        ServerResponse: Outgoing as typeof ServerResponse,
        keepAliveTimeout: KEEP_ALIVE_MS,
      },
      express,
    );
  }
}

import { ExpressAdapter } from '@nestjs/platform-express';
import type { Express, Response } from 'express';
import { createServer, IncomingMessage, ServerResponse } from 'node:http';
import { gzipSync } from 'node:zlib';

const SMALLEST_TO_COMPRESS = 1024;
/** Longer than proxies keep an idle connection, so that none reuses one that we are closing. */
const KEEP_ALIVE_MS = 125_000;

/** For replies of our sizes, one call to zlib costs a fraction of a compressing stream. */
function sendJson(this: Response, value: unknown): Response {
  const text = JSON.stringify(value);
  const compress = text.length >= SMALLEST_TO_COMPRESS && this.req.acceptsEncodings('gzip');
  const body = compress ? gzipSync(text, { level: 1 }) : Buffer.from(text);
  this.setHeader('Content-Type', 'application/json; charset=utf-8');
  this.setHeader('Content-Length', body.length);
  this.setHeader('Vary', 'Accept-Encoding');
  if (compress) {
    this.setHeader('Content-Encoding', 'gzip');
  }
  return this.end(body);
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

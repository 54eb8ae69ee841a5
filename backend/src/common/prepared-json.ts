import type { Response } from 'express';
import { createHash } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';

/** A reply that many callers share, printed and compressed once. Send it through `@Res()`. */
export class PreparedJson {
  private readonly gzipped: Buffer;
  private readonly etag: string;

  constructor(value: unknown) {
    this.gzipped = gzipSync(JSON.stringify(value));
    this.etag = `W/"${createHash('sha1').update(this.gzipped).digest('base64url')}"`;
  }

  send(response: Response): void {
    response.setHeader('Content-Type', 'application/json; charset=utf-8');
    response.setHeader('Cache-Control', 'no-cache');
    response.setHeader('Vary', 'Accept-Encoding');
    response.setHeader('ETag', this.etag);
    if (response.req.acceptsEncodings('gzip')) {
      response.setHeader('Content-Encoding', 'gzip').send(this.gzipped);
    } else {
      response.send(gunzipSync(this.gzipped));
    }
  }
}

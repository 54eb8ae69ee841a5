import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import type { NextFunction, Request, Response } from 'express';
import { join, sep } from 'node:path';
import { ApiError } from '../common/api-error';
import { KEEP_FOR_EVER } from '../common/caching';

/** Serves the phone app's browser build at /app/. Any path that is not a file is one of its screens. */
export function serveWebApp(app: NestExpressApplication, folder: string): void {
  const fingerprinted = join(folder, 'assets') + sep;
  app.use('/app', compression());
  app.useStaticAssets(folder, {
    prefix: '/app',
    setHeaders: (response: Response, file: string) =>
      response.setHeader(
        'Cache-Control',
        file.startsWith(fingerprinted) ? KEEP_FOR_EVER : 'no-cache',
      ),
  });
  app.use('/app', (request: Request, response: Response, next: NextFunction) => {
    if (!['GET', 'HEAD'].includes(request.method) || /\.\w+$/.test(request.path)) {
      next();
      return;
    }
    response.sendFile(
      'index.html',
      { root: folder, headers: { 'Cache-Control': 'no-cache' } },
      error => {
        if (error && !response.headersSent) {
          next(ApiError.notFound('The app has not been built. Run "make build".'));
        }
      },
    );
  });
}

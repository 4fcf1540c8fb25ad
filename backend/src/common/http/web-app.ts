import { isPublicPagePath } from '@cantera/domain/sharing/paths';
import type { RequestHandler } from 'express';
import serveCompressed from 'express-static-gzip';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

const WEB_BUILD = join(__dirname, '../../../../mobile/dist');
const HASHED_FILE = /^\/(_expo|assets)\//;
const NAMED_FILE = /^\/(favicon\.ico|manifest\.json|service-worker\.js|icons\/\w+\.png)$/;
const SERVER_PATH = /^\/(api|socket\.io)(\/|$)/;

/** Serves the app's web build on every path that is not the API's, the socket's or a public page's. */
export function webApp(): RequestHandler {
  if (!existsSync(WEB_BUILD)) return (_request, _response, next) => next();
  const serveFile = serveCompressed(WEB_BUILD, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      cacheControl: false,
      setHeaders: (response) =>
        response.setHeader(
          'Cache-Control',
          HASHED_FILE.test(response.req.url ?? '') ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    },
  });
  return (request, response, next) => {
    if (SERVER_PATH.test(request.path) || isPublicPagePath(request.path)) return next();
    if (!HASHED_FILE.test(request.path) && !NAMED_FILE.test(request.path)) request.url = '/index.html';
    return serveFile(request, response, next);
  };
}

import 'reflect-metadata';
import { PASTE_BODY_MB } from '@cantera/domain/history/paste/limits';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants';
import type { NextFunction, Request, Response } from 'express';
import helmet from 'helmet';
import { AppModule } from './app.module';
import { Clock } from './common/clock';
import { Database } from './common/database/database';
import { InputPipe } from './common/http/input.pipe';
import { jsonBody } from './common/http/json-body';
import { serveOpenApi } from './common/http/open-api';
import { webApp } from './common/http/web-app';
import { JsonLogger } from './common/json-logger';
import { JSON_BODY_MB } from './common/to-problem';
import type { Config } from './config/config';
import { PageFilter } from './sharing/page.filter';
import { PUBLIC_PAGE_ROUTES } from './sharing/public-pages.controller';

const securityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // Picked files are shown and read through blob: addresses.
      imgSrc: ["'self'", 'blob:', 'data:'],
      mediaSrc: ["'self'", 'blob:'],
      connectSrc: ["'self'", 'blob:', 'data:'],
      fontSrc: ["'self'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      // The app must load over plain http on a local network.
      upgradeInsecureRequests: null,
    },
  },
});

function noStore(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

export async function startServer(config: Config, clock = new Clock()): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(AppModule.with(config, clock), {
    // A failed start is reported by the caller, and Nest would log it a second time.
    logger: false,
    bodyParser: false,
    abortOnError: false,
  });
  app.useLogger(new JsonLogger());
  app.set('trust proxy', config.trustedProxies).set('etag', false);
  app.use(securityHeaders, webApp(), noStore);
  app.use('/api/me/history/import', jsonBody(PASTE_BODY_MB));
  app.use(jsonBody(JSON_BODY_MB));
  const db = app.get(Database);
  app.use((request: Request, _response: Response, next: NextFunction) =>
    request.method === 'GET' ? next() : db.asRequest(next),
  );
  app
    .setGlobalPrefix('api', { exclude: PUBLIC_PAGE_ROUTES })
    .useGlobalPipes(new InputPipe())
    .useGlobalFilters(new PageFilter());
  serveOpenApi(app);
  // Node's default of five minutes would cut a 200 MB video on a slow connection.
  app.getHttpServer().requestTimeout = millisecondsInHour;
  // Longer than a reverse proxy's usual minute, so that it never reuses a connection that is being closed.
  app.getHttpServer().keepAliveTimeout = 65 * millisecondsInSecond;
  await (config.host ? app.listen(config.port, config.host) : app.listen(config.port));
  return app;
}

import type { Request } from 'express';
import type { Config } from '../../config/config';

/** Where links to this server start. */
export const originOf = (request: Request, config: Config): string =>
  config.publicOrigin ?? `${request.protocol}://${request.host}`;

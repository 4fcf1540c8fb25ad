import { Catch, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { Request, Response } from 'express';
import { toProblem } from '../to-problem';
import { languageOf } from './access';

@Catch()
export class ProblemFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const http = host.switchToHttp();
    const response = http.getResponse<Response>();
    const reply = toProblem(error).toReply(languageOf(http.getRequest<Request>()));
    if (response.headersSent) response.destroy();
    else response.status(reply.statusCode).type('json').set('Cache-Control', 'no-store').json(reply);
  }
}

import { isPublicPagePath } from '@cantera/domain/sharing/paths';
import { Catch, type ArgumentsHost } from '@nestjs/common';
import type { Request, Response } from 'express';
import { ProblemFilter } from '../common/http/problem.filter';
import { notFound } from '../common/problem';
import { toProblem } from '../common/to-problem';
import { readerLanguage, sendPage } from './pages/send-page';
import { renderRefusal } from './pages/template';

/** Answers a public page's refusal with a page. It is global, since a malformed address reaches no controller. */
@Catch()
export class PageFilter extends ProblemFilter {
  override catch(error: unknown, host: ArgumentsHost): void {
    const http = host.switchToHttp();
    const request = http.getRequest<Request>();
    if (!isPublicPagePath(request.path)) return super.catch(error, host);
    const problem = toProblem(error);
    const { statusCode, wording } = problem.statusCode < 429 ? notFound() : problem;
    const language = readerLanguage(request);
    sendPage(http.getResponse<Response>().status(statusCode), renderRefusal(wording[language], language));
  }
}

import type { Language } from '@cantera/domain/common/wording';
import type { Request, Response } from 'express';

/** Spanish comes first, because the robots that make link previews often name no language. */
export function readerLanguage(request: Request): Language {
  const accepted = request.acceptsLanguages('es', 'ca', 'gl', 'eu', 'en');
  return !accepted || accepted === 'en' ? 'en' : 'es';
}

/** No cache may keep a page, since its link can be revoked. */
export function sendPage(response: Response, html: string): void {
  response
    .set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex', Vary: 'Accept-Language' })
    .type('html')
    .send(html);
}

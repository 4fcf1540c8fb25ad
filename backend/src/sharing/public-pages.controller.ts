import { regionOf } from '@cantera/domain/catalog/regions';
import { offerPagePath, profilePagePath } from '@cantera/domain/sharing/paths';
import { Controller, Get, Param, Req, Res } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { Request, Response } from 'express';
import { Public } from '../common/http/access';
import { originOf } from '../common/http/origin';
import { IdParam } from '../common/http/params';
import { PerMinute } from '../common/http/rate-limit.guard';
import { notFound } from '../common/problem';
import { Config } from '../config/config';
import { offerPage } from './pages/offer-page';
import { profilePage } from './pages/profile-page';
import { readerLanguage, sendPage } from './pages/send-page';
import { renderPage } from './pages/template';
import { isToken } from './share-links.service';
import { SharedThings } from './shared-things';

/** These lie outside `/api`. */
export const PUBLIC_PAGE_ROUTES = [offerPagePath(':id'), profilePagePath(':token')];

/** By address, with room for a whole squad that opens a link on one Wi-Fi. */
export const PAGES_PER_MINUTE = 240;

@Controller()
@Public()
@ApiExcludeController()
export class PublicPagesController {
  constructor(
    private readonly things: SharedThings,
    private readonly config: Config,
  ) {}

  @Get(offerPagePath(':id'))
  @PerMinute(PAGES_PER_MINUTE)
  async offer(@IdParam() id: string, @Req() request: Request, @Res() response: Response): Promise<void> {
    const shared = await this.things.offer(id);
    const locale = { language: readerLanguage(request), country: regionOf(shared.offer.region).country };
    sendPage(
      response,
      renderPage(offerPage(shared, locale), originOf(request, this.config), offerPagePath(id)),
    );
  }

  @Get(profilePagePath(':token'))
  @PerMinute(PAGES_PER_MINUTE)
  async profile(
    @Param('token') token: string,
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    if (!isToken(token)) throw notFound();
    const shared = await this.things.profile(token);
    const locale = { language: readerLanguage(request), country: shared.profile.country };
    sendPage(
      response,
      renderPage(profilePage(shared, locale), originOf(request, this.config), profilePagePath(token)),
    );
  }
}

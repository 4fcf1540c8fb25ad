import { profilePagePath } from '@cantera/domain/sharing/paths';
import type { ShareLink } from '@cantera/domain/sharing/replies';
import { Controller, Delete, Get, HttpCode, Post, Req } from '@nestjs/common';
import type { Request } from 'express';
import { SignedIn } from '../common/http/access';
import { originOf } from '../common/http/origin';
import type { Viewer } from '../common/viewer';
import { Config } from '../config/config';
import { ShareLinksService } from './share-links.service';

@Controller('me/share')
export class ShareLinksController {
  constructor(
    private readonly links: ShareLinksService,
    private readonly config: Config,
  ) {}

  @Get()
  async read(@SignedIn() viewer: Viewer, @Req() request: Request): Promise<ShareLink> {
    return this.linkTo(await this.links.tokenOf(viewer), request);
  }

  @Post()
  async make(@SignedIn() viewer: Viewer, @Req() request: Request): Promise<ShareLink> {
    return this.linkTo(await this.links.make(viewer), request);
  }

  @Delete()
  @HttpCode(204)
  revoke(@SignedIn() viewer: Viewer): Promise<void> {
    return this.links.revoke(viewer);
  }

  private linkTo(token: string | undefined, request: Request): ShareLink {
    return { url: token ? originOf(request, this.config) + profilePagePath(token) : null };
  }
}

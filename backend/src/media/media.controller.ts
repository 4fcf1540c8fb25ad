import { UploadInput } from '@cantera/domain/media/inputs';
import type { StoredMedia, UploadTarget } from '@cantera/domain/media/replies';
import { Body, Controller, Get, HttpCode, Post, Put, Req, Res } from '@nestjs/common';
import type { Request, Response } from 'express';
import { bearerTokenOf } from '../auth/access.guard';
import { Public, SignedIn } from '../common/http/access';
import { Keyed, type Once } from '../common/http/once';
import { IdParam } from '../common/http/params';
import { PerMinute } from '../common/http/rate-limit.guard';
import type { Viewer } from '../common/viewer';
import { DownloadsService } from './downloads.service';
import { fileName, MediaFiles, type Variant } from './media-files';
import { UploadsService, uploadTargetOf } from './uploads.service';

// A squad on one Wi-Fi scrolls through many avatars, and these requests carry no account.
const DOWNLOADS_PER_MINUTE = 6000;

@Controller('media')
export class MediaController {
  constructor(
    private readonly uploads: UploadsService,
    private readonly downloads: DownloadsService,
    private readonly files: MediaFiles,
  ) {}

  @Post('uploads')
  @PerMinute(30)
  begin(@SignedIn() viewer: Viewer, @Body() input: UploadInput, @Keyed() once: Once): Promise<UploadTarget> {
    return once(
      () => this.uploads.begin(viewer, input),
      async (id) => uploadTargetOf(id),
    );
  }

  @Put(':id/content')
  @HttpCode(204)
  receive(@SignedIn() viewer: Viewer, @IdParam() id: string, @Req() request: Request): Promise<void> {
    return this.uploads.receive(viewer, id, request);
  }

  @Put(':id/poster')
  @HttpCode(204)
  @PerMinute(30)
  receivePoster(@SignedIn() viewer: Viewer, @IdParam() id: string, @Req() request: Request): Promise<void> {
    return this.uploads.receivePoster(viewer, id, request);
  }

  @Post(':id/complete')
  @HttpCode(200)
  complete(@SignedIn() viewer: Viewer, @IdParam() id: string): Promise<StoredMedia> {
    return this.uploads.complete(viewer, id);
  }

  @Get(':id')
  @Public()
  @PerMinute(DOWNLOADS_PER_MINUTE)
  full(@IdParam() id: string, @Res() response: Response): Promise<void> {
    return this.send(id, 'full', response);
  }

  @Get(':id/thumbnail')
  @Public()
  @PerMinute(DOWNLOADS_PER_MINUTE)
  thumbnail(@IdParam() id: string, @Res() response: Response): Promise<void> {
    return this.send(id, 'thumbnail', response);
  }

  private async send(key: string, variant: Variant, response: Response): Promise<void> {
    const { pass } = response.req.query;
    const credentials = {
      accessToken: bearerTokenOf(response.req),
      pass: typeof pass === 'string' ? pass : '',
    };
    const headers = await this.downloads.headersFor(key, variant, credentials);
    // With a root, sendFile also serves a data folder that lies under a dot-folder.
    response.sendFile(fileName(key, variant), { root: this.files.folder, headers });
  }
}

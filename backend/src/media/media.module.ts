import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { DownloadsService } from './downloads.service';
import { MediaClaims } from './media-claims';
import { MediaFiles } from './media-files';
import { MediaController } from './media.controller';
import { UploadsService } from './uploads.service';

@Module({
  imports: [AuthModule],
  controllers: [MediaController],
  providers: [UploadsService, DownloadsService, MediaClaims, MediaFiles],
  exports: [MediaClaims],
})
export class MediaModule {}

import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { CommonModule } from '../common/common.module';
import { DownloadsService } from './downloads.service';
import { MediaClaims } from './media-claims';
import { MediaCleaner } from './media-cleaner';
import { MediaFiles } from './media-files';
import { MediaSweep } from './media-sweep';
import { MediaController } from './media.controller';
import { UploadsService } from './uploads.service';

@Module({
  imports: [AuthModule, CommonModule],
  controllers: [MediaController],
  providers: [UploadsService, DownloadsService, MediaClaims, MediaCleaner, MediaFiles, MediaSweep],
  exports: [MediaClaims],
})
export class MediaModule {}

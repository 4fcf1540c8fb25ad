import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { CommonModule } from '../common/common.module';
import { DownloadsService } from './downloads.service';
import { MediaClaims } from './media-claims';
import { MediaCleaner } from './media-cleaner';
import { MediaFiles } from './media-files';
import { MediaSweep } from './media-sweep';
import { MediaController } from './media.controller';
import { UploadRoom } from './upload-room';
import { UploadTurns } from './upload-turns';
import { UploadsService } from './uploads.service';
import { VideoAddresses } from './video-addresses';

@Module({
  imports: [AuthModule, CommonModule],
  controllers: [MediaController],
  providers: [
    UploadsService,
    DownloadsService,
    MediaClaims,
    MediaCleaner,
    MediaFiles,
    MediaSweep,
    UploadRoom,
    UploadTurns,
    VideoAddresses,
  ],
  exports: [MediaClaims, VideoAddresses],
})
export class MediaModule {}

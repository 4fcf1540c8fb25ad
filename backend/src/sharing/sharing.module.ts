import { Module } from '@nestjs/common';
import { HistoryModule } from '../history/history.module';
import { StatsModule } from '../stats/stats.module';
import { PublicPagesController } from './public-pages.controller';
import { ShareLinksController } from './share-links.controller';
import { ShareLinksService } from './share-links.service';
import { SharedThings } from './shared-things';

@Module({
  imports: [HistoryModule, StatsModule],
  controllers: [PublicPagesController, ShareLinksController],
  providers: [ShareLinksService, SharedThings],
})
export class SharingModule {}

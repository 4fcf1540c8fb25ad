import { Module } from '@nestjs/common';
import { CommonModule } from '../common/common.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { InvitationsService } from './invitations.service';
import { WatchlistController } from './watchlist.controller';
import { WatchlistService } from './watchlist.service';

@Module({
  imports: [CommonModule, NotificationsModule],
  controllers: [WatchlistController],
  providers: [InvitationsService, WatchlistService],
})
export class WatchlistModule {}

import { Module } from '@nestjs/common';
import { CommonModule } from '../common/common.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { FollowsController } from './follows.controller';
import { FollowsService } from './follows.service';

@Module({
  imports: [CommonModule, NotificationsModule, ProfilesModule],
  controllers: [FollowsController],
  providers: [FollowsService],
})
export class FollowsModule {}

import type { Page } from '@cantera/domain/common/replies';
import { PageQuery } from '@cantera/domain/input/page-query';
import { NotificationsReadInput } from '@cantera/domain/notifications/inputs';
import type { Notification, ProfileViewCount } from '@cantera/domain/notifications/replies';
import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { SignedIn } from '../common/http/access';
import type { Viewer } from '../common/viewer';
import { NotificationsService } from './notifications.service';

@Controller()
export class NotificationsController {
  constructor(private readonly notifications: NotificationsService) {}

  @Get('notifications')
  list(@SignedIn() viewer: Viewer, @Query() { cursor }: PageQuery): Promise<Page<Notification>> {
    return this.notifications.list(viewer, cursor);
  }

  @Post('notifications/read')
  @HttpCode(204)
  markRead(@SignedIn() viewer: Viewer, @Body() { upToId }: NotificationsReadInput): Promise<void> {
    return this.notifications.markRead(viewer, upToId);
  }

  @Get('me/profile-views')
  async profileViews(@SignedIn() viewer: Viewer): Promise<ProfileViewCount> {
    return { viewers: await this.notifications.countProfileViewers(viewer) };
  }
}

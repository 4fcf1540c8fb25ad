import type { Unread } from '@cantera/domain/notifications/replies';
import { Controller, Get } from '@nestjs/common';
import { SignedIn } from '../common/http/access';
import type { Viewer } from '../common/viewer';
import { NotificationsService } from '../notifications/notifications.service';
import { ConversationsService } from './conversations.service';

@Controller()
export class UnreadController {
  constructor(
    private readonly notifications: NotificationsService,
    private readonly conversations: ConversationsService,
  ) {}

  @Get('me/unread')
  async unread(@SignedIn() viewer: Viewer): Promise<Unread> {
    return {
      messages: await this.conversations.countUnread(viewer),
      notifications: await this.notifications.countUnread(viewer),
    };
  }
}

import { Module } from '@nestjs/common';
import { ChatModule } from '../chat/chat.module';
import { NotificationsController } from './notifications.controller';
import { NotificationsService } from './notifications.service';

@Module({ imports: [ChatModule], controllers: [NotificationsController], providers: [NotificationsService] })
export class NotificationsModule {}

import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { CommonModule } from '../common/common.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { ChatController } from './chat.controller';
import { ChatGateway } from './chat.gateway';
import { Circulars } from './circulars';
import { ConversationOpener } from './conversation-opener';
import { ConversationsService } from './conversations.service';
import { MessagesService } from './messages.service';
import { ReadReceiptsService } from './read-receipts.service';
import { SocketAccess } from './socket-access';
import { SocketRooms } from './socket-rooms';
import { UnreadController } from './unread.controller';

@Module({
  imports: [AuthModule, CommonModule, NotificationsModule, ProfilesModule],
  controllers: [ChatController, UnreadController],
  providers: [
    ChatGateway,
    Circulars,
    ConversationOpener,
    ConversationsService,
    MessagesService,
    ReadReceiptsService,
    SocketAccess,
    SocketRooms,
  ],
  exports: [Circulars, ConversationOpener],
})
export class ChatModule {}

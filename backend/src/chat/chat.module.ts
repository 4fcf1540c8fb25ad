import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { ChatController } from './chat.controller';
import { ChatGateway } from './chat.gateway';
import { ConversationsService } from './conversations.service';
import { MessagesService } from './messages.service';
import { SocketAccess } from './socket-access';
import { SocketRooms } from './socket-rooms';

@Module({
  imports: [AuthModule],
  controllers: [ChatController],
  providers: [ChatGateway, ConversationsService, MessagesService, SocketAccess, SocketRooms],
  exports: [ConversationsService],
})
export class ChatModule {}

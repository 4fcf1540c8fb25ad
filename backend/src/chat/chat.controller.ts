import { ConversationInput, MessageChange, MessageInput, ReadInput } from '@cantera/domain/chat/inputs';
import type { Conversation, Message, ReadReceipt } from '@cantera/domain/chat/replies';
import type { Page } from '@cantera/domain/common/replies';
import type { Language } from '@cantera/domain/common/wording';
import { PageQuery } from '@cantera/domain/input/page-query';
import { Body, Controller, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import { ReplyLanguage, SignedIn } from '../common/http/access';
import { Keyed, type Once } from '../common/http/once';
import { IdParam } from '../common/http/params';
import type { Viewer } from '../common/viewer';
import { ConversationsService } from './conversations.service';
import { MessagesService } from './messages.service';
import { ReadReceiptsService } from './read-receipts.service';

@Controller()
export class ChatController {
  constructor(
    private readonly conversations: ConversationsService,
    private readonly messages: MessagesService,
    private readonly receipts: ReadReceiptsService,
  ) {}

  @Get('conversations')
  list(
    @SignedIn() viewer: Viewer,
    @ReplyLanguage() language: Language,
    @Query() { cursor }: PageQuery,
  ): Promise<Page<Conversation>> {
    return this.conversations.list(viewer, language, cursor);
  }

  @Post('conversations')
  start(
    @SignedIn() viewer: Viewer,
    @ReplyLanguage() language: Language,
    @Body() { userId }: ConversationInput,
    @Keyed() once: Once,
  ): Promise<Conversation> {
    return once(
      () => this.conversations.start(viewer, language, userId),
      (id) => this.conversations.read(viewer, language, id),
    );
  }

  @Get('conversations/:id')
  read(
    @SignedIn() viewer: Viewer,
    @ReplyLanguage() language: Language,
    @IdParam() id: string,
  ): Promise<Conversation> {
    return this.conversations.read(viewer, language, id);
  }

  @Get('conversations/:id/messages')
  thread(
    @SignedIn() viewer: Viewer,
    @IdParam() id: string,
    @Query() { cursor }: PageQuery,
  ): Promise<Page<Message>> {
    return this.messages.list(viewer, id, cursor);
  }

  @Post('conversations/:id/messages')
  send(
    @SignedIn() viewer: Viewer,
    @IdParam() id: string,
    @Body() input: MessageInput,
    @Keyed() once: Once,
  ): Promise<Message> {
    return this.messages.send(viewer, id, input, once);
  }

  @Post('conversations/:id/read')
  @HttpCode(200)
  markRead(
    @SignedIn() viewer: Viewer,
    @IdParam() id: string,
    @Body() { upToSequence }: ReadInput,
  ): Promise<ReadReceipt> {
    return this.receipts.markRead(viewer, id, upToSequence);
  }

  @Patch('messages/:id')
  edit(@SignedIn() viewer: Viewer, @IdParam() id: string, @Body() { body }: MessageChange): Promise<Message> {
    return this.messages.edit(viewer, id, body);
  }
}

import type { Page } from '@cantera/domain/common/replies';
import { PageQuery } from '@cantera/domain/input/page-query';
import { CommentInput } from '@cantera/domain/posts/inputs';
import type { Comment } from '@cantera/domain/posts/replies';
import { Body, Controller, Delete, Get, HttpCode, Post, Query } from '@nestjs/common';
import { Allow, EVERY_ACCOUNT, SignedIn } from '../common/http/access';
import { Keyed, type Once } from '../common/http/once';
import { IdParam } from '../common/http/params';
import type { Viewer } from '../common/viewer';
import { CommentsService } from './comments.service';

@Controller()
export class CommentsController {
  constructor(private readonly comments: CommentsService) {}

  @Get('posts/:id/comments')
  @Allow(...EVERY_ACCOUNT)
  list(
    @SignedIn() viewer: Viewer,
    @IdParam() id: string,
    @Query() { cursor }: PageQuery,
  ): Promise<Page<Comment>> {
    return this.comments.list(viewer, id, cursor);
  }

  @Post('posts/:id/comments')
  add(
    @SignedIn() viewer: Viewer,
    @IdParam() id: string,
    @Body() input: CommentInput,
    @Keyed() once: Once,
  ): Promise<Comment> {
    return once(
      () => this.comments.add(viewer, id, input),
      (commentId) => this.comments.one(viewer, commentId),
    );
  }

  @Delete('comments/:id')
  @HttpCode(204)
  remove(@SignedIn() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.comments.remove(viewer, id);
  }
}

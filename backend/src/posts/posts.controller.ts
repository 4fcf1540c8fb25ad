import type { Page } from '@cantera/domain/common/replies';
import { PageQuery } from '@cantera/domain/input/page-query';
import { PostInput } from '@cantera/domain/posts/inputs';
import type { Post as PostReply } from '@cantera/domain/posts/replies';
import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Put, Query } from '@nestjs/common';
import { Allow, EVERY_ACCOUNT, SignedIn } from '../common/http/access';
import { Keyed, type Once } from '../common/http/once';
import { IdParam } from '../common/http/params';
import type { Viewer } from '../common/viewer';
import { LikesService } from './likes.service';
import { PostReader } from './post-reader';
import { PostsService } from './posts.service';

@Controller()
export class PostsController {
  constructor(
    private readonly posts: PostsService,
    private readonly reader: PostReader,
    private readonly likes: LikesService,
  ) {}

  @Get('feed')
  feed(@SignedIn() viewer: Viewer, @Query() { cursor }: PageQuery): Promise<Page<PostReply>> {
    return this.reader.feed(viewer, cursor);
  }

  @Get('accounts/:userId/posts')
  @Allow(...EVERY_ACCOUNT)
  postsBy(
    @SignedIn() viewer: Viewer,
    @IdParam('userId') userId: string,
    @Query() { cursor }: PageQuery,
  ): Promise<Page<PostReply>> {
    return this.reader.postsBy(viewer, userId, cursor);
  }

  @Get('accounts/:userId/highlights')
  @Allow(...EVERY_ACCOUNT)
  highlightsBy(
    @SignedIn() viewer: Viewer,
    @IdParam('userId') userId: string,
    @Query() { cursor }: PageQuery,
  ): Promise<Page<PostReply>> {
    return this.reader.highlightsBy(viewer, userId, cursor);
  }

  @Post('posts')
  publish(@SignedIn() viewer: Viewer, @Body() input: PostInput, @Keyed() once: Once): Promise<PostReply> {
    return once(
      () => this.posts.publish(viewer, input),
      (id) => this.reader.one(viewer, id),
    );
  }

  @Get('posts/:id')
  @Allow(...EVERY_ACCOUNT)
  one(@SignedIn() viewer: Viewer, @IdParam() id: string): Promise<PostReply> {
    return this.reader.one(viewer, id);
  }

  @Patch('posts/:id')
  change(@SignedIn() viewer: Viewer, @IdParam() id: string, @Body() input: PostInput): Promise<PostReply> {
    return this.posts.change(viewer, id, input);
  }

  @Delete('posts/:id')
  @HttpCode(204)
  remove(@SignedIn() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.posts.remove(viewer, id);
  }

  @Put('posts/:id/like')
  @HttpCode(204)
  like(@SignedIn() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.likes.set(viewer, id, true);
  }

  @Delete('posts/:id/like')
  @HttpCode(204)
  unlike(@SignedIn() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.likes.set(viewer, id, false);
  }
}

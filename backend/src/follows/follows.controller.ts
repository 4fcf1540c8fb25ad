import type { Page } from '@cantera/domain/common/replies';
import { PageQuery } from '@cantera/domain/input/page-query';
import type { Card } from '@cantera/domain/profiles/replies';
import { Controller, Delete, Get, HttpCode, Put, Query } from '@nestjs/common';
import { Allow, EVERY_ACCOUNT, SignedIn } from '../common/http/access';
import { IdParam } from '../common/http/params';
import type { Viewer } from '../common/viewer';
import { FollowsService } from './follows.service';

@Controller()
export class FollowsController {
  constructor(private readonly follows: FollowsService) {}

  @Put('follows/:userId')
  @HttpCode(204)
  follow(@SignedIn() viewer: Viewer, @IdParam('userId') userId: string): Promise<void> {
    return this.follows.follow(viewer, userId);
  }

  @Delete('follows/:userId')
  @HttpCode(204)
  unfollow(@SignedIn() viewer: Viewer, @IdParam('userId') userId: string): Promise<void> {
    return this.follows.unfollow(viewer, userId);
  }

  @Get('accounts/:userId/followers')
  @Allow(...EVERY_ACCOUNT)
  followers(
    @SignedIn() viewer: Viewer,
    @IdParam('userId') userId: string,
    @Query() { cursor }: PageQuery,
  ): Promise<Page<Card>> {
    return this.follows.list(viewer, userId, 'followers', cursor);
  }

  @Get('accounts/:userId/following')
  @Allow(...EVERY_ACCOUNT)
  following(
    @SignedIn() viewer: Viewer,
    @IdParam('userId') userId: string,
    @Query() { cursor }: PageQuery,
  ): Promise<Page<Card>> {
    return this.follows.list(viewer, userId, 'following', cursor);
  }
}

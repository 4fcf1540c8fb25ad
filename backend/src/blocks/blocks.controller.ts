import type { Page } from '@cantera/domain/common/replies';
import { PageQuery } from '@cantera/domain/input/page-query';
import type { Card, RestrictedCard } from '@cantera/domain/profiles/replies';
import { Controller, Delete, Get, HttpCode, Put, Query } from '@nestjs/common';
import { SignedIn } from '../common/http/access';
import { IdParam } from '../common/http/params';
import type { Viewer } from '../common/viewer';
import { BlocksService } from './blocks.service';

@Controller('blocks')
export class BlocksController {
  constructor(private readonly blocks: BlocksService) {}

  @Get()
  list(@SignedIn() viewer: Viewer, @Query() { cursor }: PageQuery): Promise<Page<Card | RestrictedCard>> {
    return this.blocks.list(viewer, cursor);
  }

  @Put(':userId')
  @HttpCode(204)
  block(@SignedIn() viewer: Viewer, @IdParam('userId') userId: string): Promise<void> {
    return this.blocks.block(viewer, userId);
  }

  @Delete(':userId')
  @HttpCode(204)
  unblock(@SignedIn() viewer: Viewer, @IdParam('userId') userId: string): Promise<void> {
    return this.blocks.unblock(viewer, userId);
  }
}

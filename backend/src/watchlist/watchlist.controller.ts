import type { Page } from '@cantera/domain/common/replies';
import { PageQuery } from '@cantera/domain/input/page-query';
import type { Card } from '@cantera/domain/profiles/replies';
import { InvitationInput, WatchInput } from '@cantera/domain/watchlist/inputs';
import { Body, Controller, Delete, Get, HttpCode, Post, Put, Query } from '@nestjs/common';
import { Allow, SignedIn } from '../common/http/access';
import { Keyed, type Once } from '../common/http/once';
import { IdParam } from '../common/http/params';
import type { Viewer } from '../common/viewer';
import { InvitationsService } from './invitations.service';
import { WatchlistService } from './watchlist.service';

@Controller()
@Allow('club')
export class WatchlistController {
  constructor(
    private readonly watchlist: WatchlistService,
    private readonly invitations: InvitationsService,
  ) {}

  @Get('me/watchlist')
  list(@SignedIn() club: Viewer, @Query() { cursor }: PageQuery): Promise<Page<Card>> {
    return this.watchlist.list(club, cursor);
  }

  @Put('me/watchlist/:userId')
  watch(
    @SignedIn() club: Viewer,
    @IdParam('userId') userId: string,
    @Body() input: WatchInput,
  ): Promise<Card> {
    return this.watchlist.watch(club, userId, input);
  }

  @Delete('me/watchlist/:userId')
  @HttpCode(204)
  stopWatching(@SignedIn() club: Viewer, @IdParam('userId') userId: string): Promise<void> {
    return this.watchlist.stopWatching(club, userId);
  }

  @Post('offers/:id/invitations')
  @HttpCode(204)
  invite(
    @SignedIn() club: Viewer,
    @IdParam() offerId: string,
    @Body() { userId }: InvitationInput,
    @Keyed() once: Once,
  ): Promise<void> {
    return once(
      () => this.invitations.invite(club, offerId, userId),
      () => Promise.resolve(),
      () => offerId,
    );
  }
}

import type { Page } from '@cantera/domain/common/replies';
import { SavedSearchInput } from '@cantera/domain/matching/inputs';
import type { SavedSearch } from '@cantera/domain/matching/replies';
import { Body, Controller, Delete, Get, HttpCode, Post } from '@nestjs/common';
import { SignedIn } from '../common/http/access';
import { Keyed, type Once } from '../common/http/once';
import { IdParam } from '../common/http/params';
import type { Viewer } from '../common/viewer';
import { SavedSearchesService } from './saved-searches.service';

@Controller('me/searches')
export class SavedSearchesController {
  constructor(private readonly searches: SavedSearchesService) {}

  @Get()
  async list(@SignedIn() viewer: Viewer): Promise<Page<SavedSearch>> {
    return { items: await this.searches.list(viewer), nextCursor: null };
  }

  @Post()
  create(
    @SignedIn() viewer: Viewer,
    @Body() input: SavedSearchInput,
    @Keyed() once: Once,
  ): Promise<SavedSearch> {
    return once(
      () => this.searches.create(viewer, input),
      (id) => this.searches.read(viewer, id),
    );
  }

  @Post(':id/seen')
  @HttpCode(200)
  markSeen(@SignedIn() viewer: Viewer, @IdParam() id: string): Promise<SavedSearch> {
    return this.searches.markSeen(viewer, id);
  }

  @Delete(':id')
  @HttpCode(204)
  delete(@SignedIn() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.searches.delete(viewer, id);
  }
}

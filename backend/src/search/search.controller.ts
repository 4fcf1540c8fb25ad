import type { Page } from '@cantera/domain/common/replies';
import type { Card } from '@cantera/domain/profiles/replies';
import { SearchQuery } from '@cantera/domain/search/inputs';
import { Controller, Get, Query } from '@nestjs/common';
import { SignedIn } from '../common/http/access';
import type { Viewer } from '../common/viewer';
import { SearchService } from './search.service';

@Controller('search')
export class SearchController {
  constructor(private readonly service: SearchService) {}

  @Get()
  search(@SignedIn() viewer: Viewer, @Query() query: SearchQuery): Promise<Page<Card>> {
    return this.service.search(viewer, query);
  }
}

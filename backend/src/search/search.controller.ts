import type { SearchFilters } from '@cantera/domain/search/filters';
import { SearchFiltersInput, SearchQuery } from '@cantera/domain/search/inputs';
import type { PeopleFilterName } from '@cantera/domain/search/people-filters';
import type { SearchPage, Widening } from '@cantera/domain/search/replies';
import { Controller, Get, Query } from '@nestjs/common';
import { checkedFilters } from '../common/checked-filters';
import { SignedIn } from '../common/http/access';
import type { Viewer } from '../common/viewer';
import { PeopleSearch } from './people-search';

@Controller('search')
export class SearchController {
  constructor(private readonly people: PeopleSearch) {}

  @Get()
  search(@SignedIn() viewer: Viewer, @Query() { cursor, ...fields }: SearchQuery): Promise<SearchPage> {
    return this.people.page(viewer, checkedFilters<SearchFilters>(fields), cursor);
  }

  @Get('widening')
  widening(
    @SignedIn() viewer: Viewer,
    @Query() fields: SearchFiltersInput,
  ): Promise<Widening<PeopleFilterName>> {
    return this.people.widening(viewer, checkedFilters<SearchFilters>(fields));
  }
}

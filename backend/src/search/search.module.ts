import { Module } from '@nestjs/common';
import { CommonModule } from '../common/common.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { Audiences } from './audiences';
import { IndexBuilder } from './index-builder';
import { Orders } from './orders';
import { PeopleSearch } from './people-search';
import { SearchIndex } from './search-index';
import { SearchController } from './search.controller';
import { Sight } from './sight';
import { Suggestions } from './suggestions';

@Module({
  imports: [CommonModule, ProfilesModule],
  controllers: [SearchController],
  providers: [Audiences, IndexBuilder, Orders, PeopleSearch, SearchIndex, Sight, Suggestions],
  exports: [Audiences, PeopleSearch],
})
export class SearchModule {}

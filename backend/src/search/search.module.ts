import { Module } from '@nestjs/common';
import { CommonModule } from '../common/common.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { SearchIndex } from './search-index';
import { SearchController } from './search.controller';
import { SearchService } from './search.service';
import { WalkChooser } from './walk-chooser';

@Module({
  imports: [CommonModule, ProfilesModule],
  controllers: [SearchController],
  providers: [SearchIndex, SearchService, WalkChooser],
})
export class SearchModule {}

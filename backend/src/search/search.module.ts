import { Module } from '@nestjs/common';
import { SearchController } from './search.controller';
import { SearchService } from './search.service';
import { WalkChooser } from './walk-chooser';

@Module({ controllers: [SearchController], providers: [SearchService, WalkChooser] })
export class SearchModule {}

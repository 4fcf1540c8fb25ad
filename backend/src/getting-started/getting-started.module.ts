import { Module } from '@nestjs/common';
import { ProfilesModule } from '../profiles/profiles.module';
import { ClubMatchesService } from './club-matches.service';
import { FirstStepsService } from './first-steps.service';
import { GettingStartedController } from './getting-started.controller';

@Module({
  imports: [ProfilesModule],
  controllers: [GettingStartedController],
  providers: [ClubMatchesService, FirstStepsService],
})
export class GettingStartedModule {}

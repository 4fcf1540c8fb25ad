import type { ClubMatchList, FirstStepList } from '@cantera/domain/sharing/replies';
import { Controller, Get } from '@nestjs/common';
import { Allow, SignedIn } from '../common/http/access';
import type { Viewer } from '../common/viewer';
import { ClubMatchesService } from './club-matches.service';
import { FirstStepsService } from './first-steps.service';

@Controller('me')
export class GettingStartedController {
  constructor(
    private readonly firstSteps: FirstStepsService,
    private readonly clubMatches: ClubMatchesService,
  ) {}

  @Get('first-steps')
  steps(@SignedIn() viewer: Viewer): Promise<FirstStepList> {
    return this.firstSteps.of(viewer);
  }

  @Get('club-matches')
  @Allow('player', 'professional')
  matches(@SignedIn() viewer: Viewer): Promise<ClubMatchList> {
    return this.clubMatches.of(viewer);
  }
}

import type { Page } from '@cantera/domain/common/replies';
import { ApplicationChange, ApplicationInput, ApplicationsQuery } from '@cantera/domain/applications/inputs';
import type {
  Application,
  ReceivedApplicationsPage,
  SentApplication,
} from '@cantera/domain/applications/replies';
import type { ApplicationReceipt } from '@cantera/domain/offers/replies';
import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import { Allow, SignedIn } from '../common/http/access';
import { Keyed, type Once } from '../common/http/once';
import { IdParam } from '../common/http/params';
import type { Viewer } from '../common/viewer';
import { ApplicationListsService } from './application-lists.service';
import { ApplicationsService } from './applications.service';

@Controller()
export class ApplicationsController {
  constructor(
    private readonly applications: ApplicationsService,
    private readonly lists: ApplicationListsService,
  ) {}

  @Post('offers/:id/applications')
  @Allow('player', 'professional')
  apply(
    @SignedIn() applicant: Viewer,
    @IdParam() offerId: string,
    @Body() { note }: ApplicationInput,
    @Keyed() once: Once,
  ): Promise<ApplicationReceipt> {
    return once(
      () => this.applications.apply(applicant, offerId, note ?? null),
      (id) => this.applications.receipt(id),
    );
  }

  @Get('offers/:id/applications')
  @Allow('club')
  received(
    @SignedIn() club: Viewer,
    @IdParam() offerId: string,
    @Query() query: ApplicationsQuery,
  ): Promise<ReceivedApplicationsPage> {
    return this.lists.received(club, offerId, query);
  }

  @Get('me/applications')
  @Allow('player', 'professional')
  sent(@SignedIn() applicant: Viewer, @Query() query: ApplicationsQuery): Promise<Page<SentApplication>> {
    return this.lists.sent(applicant, query);
  }

  @Patch('applications/:id')
  change(
    @SignedIn() viewer: Viewer,
    @IdParam() id: string,
    @Body() { status }: ApplicationChange,
  ): Promise<Application> {
    return this.applications.changeStatus(viewer, id, status);
  }
}

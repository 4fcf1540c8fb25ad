import {
  ApplicationChange,
  ApplicationInput,
  ApplicationsQuery,
  DecisionsInput,
  SentApplicationsQuery,
  TrialAnswerInput,
} from '@cantera/domain/applications/inputs';
import type {
  Application,
  ReceivedApplicationsPage,
  SentApplication,
} from '@cantera/domain/applications/replies';
import type { Page } from '@cantera/domain/common/replies';
import type { Language } from '@cantera/domain/common/wording';
import type { HistoryEntry } from '@cantera/domain/history/replies';
import type { ApplicationReceipt } from '@cantera/domain/offers/replies';
import { Body, Controller, Get, HttpCode, Patch, Post, Query, StreamableFile } from '@nestjs/common';
import { Allow, ReplyLanguage, SignedIn } from '../common/http/access';
import { Keyed, type Once } from '../common/http/once';
import { IdParam } from '../common/http/params';
import type { Viewer } from '../common/viewer';
import { ApplicantsService } from './applicants.service';
import { ApplicationsService } from './applications.service';
import { DecisionsService } from './decisions.service';
import { OutcomesService } from './outcomes.service';

const download = (text: string, type: string, name: string): StreamableFile =>
  new StreamableFile(Buffer.from(text), {
    type: `${type}; charset=utf-8`,
    disposition: `attachment; filename="${name}"`,
  });

@Controller()
export class ApplicationsController {
  constructor(
    private readonly applications: ApplicationsService,
    private readonly applicants: ApplicantsService,
    private readonly decisions: DecisionsService,
    private readonly outcomes: OutcomesService,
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
    return this.applicants.list(club, offerId, query);
  }

  @Get('offers/:id/applications/export')
  @Allow('club')
  async export(
    @SignedIn() club: Viewer,
    @IdParam() offerId: string,
    @ReplyLanguage() language: Language,
  ): Promise<StreamableFile> {
    return download(await this.applicants.csv(club, offerId, language), 'text/csv', `cantera-${offerId}.csv`);
  }

  @Post('offers/:id/decisions')
  @Allow('club')
  @HttpCode(204)
  decide(
    @SignedIn() club: Viewer,
    @IdParam() offerId: string,
    @Body() input: DecisionsInput,
    @Keyed() once: Once,
  ): Promise<void> {
    return once(
      () => this.decisions.decideMany(club, offerId, input),
      () => Promise.resolve(),
      () => offerId,
    );
  }

  @Get('me/applications')
  @Allow('player', 'professional')
  sent(@SignedIn() applicant: Viewer, @Query() query: SentApplicationsQuery): Promise<Page<SentApplication>> {
    return this.applications.sent(applicant, query);
  }

  @Patch('applications/:id')
  change(
    @SignedIn() viewer: Viewer,
    @IdParam() id: string,
    @Body() change: ApplicationChange,
  ): Promise<Application> {
    return this.decisions.changeOne(viewer, id, change);
  }

  @Post('applications/:id/trial')
  @Allow('player', 'professional')
  @HttpCode(200)
  answerTrial(
    @SignedIn() applicant: Viewer,
    @IdParam() id: string,
    @Body() input: TrialAnswerInput,
  ): Promise<Application> {
    return this.outcomes.answerTrial(applicant, id, input);
  }

  @Get('applications/:id/trial.ics')
  async trialCalendar(
    @SignedIn() viewer: Viewer,
    @IdParam() id: string,
    @ReplyLanguage() language: Language,
  ): Promise<StreamableFile> {
    return download(await this.outcomes.trialCalendar(viewer, id, language), 'text/calendar', 'cantera.ics');
  }

  @Post('applications/:id/spell')
  @Allow('player', 'professional')
  addSpell(@SignedIn() applicant: Viewer, @IdParam() id: string, @Keyed() once: Once): Promise<HistoryEntry> {
    return once(
      () => this.outcomes.addSpell(applicant, id),
      (spellId) => this.outcomes.spell(applicant, spellId),
    );
  }
}

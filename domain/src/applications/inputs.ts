import { Matches } from 'class-validator';
import { MESSAGE_MAX_LENGTH } from '../chat/limits';
import type { PlainDate } from '../common/replies';
import {
  allOf,
  CalendarDate,
  Flag,
  Id,
  Ids,
  Nested,
  OneOf,
  Optional,
  saying,
  Text,
  Whole,
} from '../input/fields';
import { PageQuery } from '../input/page-query';
import { APPLICATION_NOTE_MAX, DECISIONS_MAX, TRIAL_NOTE_MAX, TRIAL_PLACE_MAX } from './limits';
import {
  APPLICATION_STATUSES,
  DECISIONS,
  TRIAL_ANSWERS,
  type ApplicationStatus,
  type Decision,
  type TrialAnswer,
} from './statuses';

const TimeOfDay = (): PropertyDecorator =>
  allOf(
    Text({ max: 20 }),
    Matches(
      /^([01]\d|2[0-3]):[0-5]\d$/,
      saying({
        es: 'Escribe una hora de 00:00 a 23:59, por ejemplo 18:30.',
        en: 'Enter a time from 00:00 to 23:59, such as 18:30.',
      }),
    ),
  );

const ChatMessage = (): PropertyDecorator => allOf(Optional(), Text({ max: MESSAGE_MAX_LENGTH }));
const Season = (): PropertyDecorator => allOf(Optional(), Text({ max: 60 }));

export class ApplicationInput {
  @Optional() @Text({ max: APPLICATION_NOTE_MAX }) note?: string | null;
}

export class TrialInput {
  @CalendarDate() date!: PlainDate;
  /** In the offer's time zone. */
  @TimeOfDay() time!: string;
  @Text({ max: TRIAL_PLACE_MAX }) place!: string;
  @Optional() @Text({ max: TRIAL_NOTE_MAX }) note?: string | null;
}

export class DecisionTerms {
  /** With `trial`. Left out, an application goes back to the trial that it last had. */
  @Optional() @Nested(TrialInput) trial?: TrialInput | null;
  /** With `signed`. Left out, it is the usual one for the day. */
  @Season() season?: string | null;
}

export class ApplicationChange extends DecisionTerms {
  @OneOf(APPLICATION_STATUSES) status!: ApplicationStatus;
}

export class DecisionsInput extends DecisionTerms {
  @Ids(DECISIONS_MAX) applicationIds!: string[];
  @OneOf(DECISIONS) status!: Decision;
  @ChatMessage() message?: string | null;
}

/** The app's forms for `DecisionsInput`, whose fields are flat. */
export class TrialForm extends TrialInput {
  @ChatMessage() message?: string | null;
}

export class DecisionForm {
  @Season() season?: string | null;
  @ChatMessage() message?: string | null;
}

export class TrialAnswerInput {
  @OneOf(TRIAL_ANSWERS) answer!: TrialAnswer;
  /** The revision that the applicant saw. An answer to one that has changed since is refused. */
  @Optional() @Whole({ min: 1, max: 2 ** 31 - 1 }) revision?: number | null;
}

export class ClosingInput {
  @Optional() @Flag() rejectRest?: boolean | null;
  @ChatMessage() message?: string | null;
}

export class ApplicationsQuery extends PageQuery {
  @Optional() @OneOf(APPLICATION_STATUSES) status?: ApplicationStatus | null;
}

export class SentApplicationsQuery extends ApplicationsQuery {
  @Optional() @Id() offerId?: string | null;
}

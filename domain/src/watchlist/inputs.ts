import { Id, Optional, Text } from '../input/fields';
import { WATCH_NOTE_MAX } from './limits';

export class WatchInput {
  /** Left out, the note stays as it is. */
  @Optional() @Text({ max: WATCH_NOTE_MAX }) note?: string | null;
}

export class InvitationInput {
  @Id() userId!: string;
}

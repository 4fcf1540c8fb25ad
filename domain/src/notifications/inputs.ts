import { Id, Optional } from '../input/fields';

export class NotificationsReadInput {
  /** The newest notification that the reader has been shown. Without it, all are read. */
  @Optional() @Id() upToId?: string | null;
}

import { Id, Optional, Text } from '../input/fields';
import { COMMENT_MAX, POST_MAX } from './limits';

/** A post needs a text, a video or both. In a PATCH, what is left out stays as it is. */
export class PostInput {
  @Optional() @Text({ max: POST_MAX }) text?: string | null;
  /** A video upload, finished or not. */
  @Optional() @Id() uploadId?: string | null;
}

export class CommentInput {
  @Text({ max: COMMENT_MAX }) text!: string;
}

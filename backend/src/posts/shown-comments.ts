import { raw, type Sql } from 'sql-template-tag';
import { notBlocked } from '../profiles/visibility';

/**
 * A block between a post's author and a commenter hides their comments on it from everyone. It counts whichever of
 * them made it, or blocking one's victim would keep an insult public and out of their sight.
 * The comment is aliased `c`, and its post `post`.
 */
export const WELCOME_COMMENT: Sql = notBlocked(raw('post."authorId"'), 'c."authorId"');

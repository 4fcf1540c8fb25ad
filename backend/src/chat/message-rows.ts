import type { Message } from '@cantera/domain/chat/replies';
import sql, { type Sql } from 'sql-template-tag';
import { toInstant, toInstantOrNull } from '../common/clock';
import type { Onlooker } from '../profiles/shield';
import type { Message as MessageRow } from './entities/message.entity';
import { hasMember, isOpenTo, isShieldedFrom } from './membership';

export const toMessage = (row: MessageRow): Message => ({
  ...row,
  createdAt: toInstant(row.createdAt),
  editedAt: toInstantOrNull(row.editedAt),
  readAt: toInstantOrNull(row.readAt),
});

/** For a `conversations` row aliased `c`. */
export const takesMessageFrom = (sender: Onlooker): Sql =>
  sql`${hasMember(sender.id)} AND ${isOpenTo(sender.id)} AND NOT ${isShieldedFrom(sender)}`;

/** The SET list with which a conversation takes one more message. */
export const countNewMessage = ({ id, now }: Onlooker): Sql => sql`
  "lastSequence" = "lastSequence" + 1, "lastMessageAt" = ${now},
  "firstUnread" = "firstUnread" + CASE WHEN "firstId" = ${id} THEN 0 ELSE 1 END,
  "secondUnread" = "secondUnread" + CASE WHEN "secondId" = ${id} THEN 0 ELSE 1 END`;

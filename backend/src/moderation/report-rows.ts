import type { QueuedReport, ReportedMessage, ReportedProfile } from '@cantera/domain/moderation/replies';
import type { Card } from '@cantera/domain/profiles/replies';
import sql, { type Sql } from 'sql-template-tag';
import { toInstant, toInstantOrNull } from '../common/clock';
import type { RawRow } from '../common/database/rows';
import { mediaUrl } from '../common/media-urls';
import { usernameOf } from '../common/staff-decisions';
import type { User } from '../profiles/entities/user.entity';
import type { Report } from './entities/report.entity';

export type QueueRow = RawRow<Report> &
  Pick<User, 'suspendedAt' | 'deletedAt'> & {
    contentId: string | null;
    textNow: string | null;
    mediaKeyNow: string | null;
    decider: string | null;
  };

export const selectQueue = (condition: Sql): Sql => sql`
  SELECT r.*, u."suspendedAt", u."deletedAt", COALESCE(post.id, c.id) AS "contentId",
    COALESCE(post.text, c.text) AS "textNow", video.id AS "mediaKeyNow", ${usernameOf('r."decidedBy"')} AS decider
  FROM reports r LEFT JOIN users u ON u.id = r."accountId"
  LEFT JOIN posts post ON post.id = r."targetId"
  LEFT JOIN uploads video ON video.id = post."videoKey" AND video.ready = TRUE
  LEFT JOIN comments c ON c.id = r."targetId"
  WHERE ${condition}`;

export function toQueuedReport(row: QueueRow, cards: Map<string, Card>): QueuedReport {
  const url = row.mediaKey && mediaUrl(row.mediaKey);
  const isChanged = row.textNow !== row.text || row.mediaKeyNow !== row.mediaKey;
  return {
    id: row.id,
    targetType: row.targetType,
    targetId: row.targetId,
    status: row.status,
    reporterId: row.reporterId,
    reporter: cards.get(row.reporterId ?? '') ?? null,
    reason: row.reason,
    account: cards.get(row.accountId ?? '') ?? null,
    accountDeleted: row.accountId === null || row.deletedAt !== null,
    accountSuspended: row.suspendedAt !== null,
    profile: row.profile ? (JSON.parse(row.profile) as ReportedProfile) : null,
    text: row.text,
    videoUrl: row.targetType === 'post' ? url : null,
    photoUrl: row.targetType === 'user' ? url : null,
    messages: row.messages ? (JSON.parse(row.messages) as ReportedMessage[]) : null,
    contentGone: row.targetType !== 'user' && row.contentId === null,
    contentEdited: row.status === 'open' && row.contentId !== null && isChanged,
    textNow: row.status === 'open' && row.textNow !== row.text ? row.textNow : null,
    createdAt: toInstant(row.createdAt),
    outcome: row.outcome,
    decisionReason: row.decisionReason,
    decidedAt: toInstantOrNull(row.decidedAt),
    decidedBy: row.decider,
  };
}

import type { ChatPartner, Conversation } from '@cantera/domain/chat/replies';
import type { Language, Wording } from '@cantera/domain/common/wording';
import sql, { type Sql } from 'sql-template-tag';
import { toInstant } from '../common/clock';
import type { RawRow } from '../common/database/rows';
import { thumbnailUrl } from '../common/media-urls';
import { OFFER_NAME_COLUMNS, toOfferName, type OfferNameRow } from '../common/offer-names';
import type { Viewer } from '../common/viewer';
import { restrictionFor, type Restriction } from '../profiles/card-rows';
import type { Profile } from '../profiles/entities/profile.entity';
import { nameAsSeenBy, photoKeyAsSeenBy } from '../profiles/frozen-look-sql';
import { isOpenTo, isShieldedFrom, otherThan } from './membership';

const DELETED_USER: Wording = { es: 'Usuario eliminado', en: 'Deleted user' };

type PartnerColumns = 'username' | 'displayName' | 'accountType' | 'verified' | 'photoKey';

export interface ConversationRow extends Restriction, Pick<RawRow<Profile>, PartnerColumns>, OfferNameRow {
  id: string;
  lastMessageAt: number;
  unreadCount: number;
  isOpen: boolean | 0 | 1;
  shielded: boolean | 0 | 1;
  /** Null, with the partner's columns, once that account is deleted. */
  otherId: string | null;
  lastSenderId: string | null;
  lastBody: string | null;
}

/** `conversations` is that table, or a subquery that picks rows of it. It is aliased `c`. */
export function selectConversations(viewer: Viewer, conversations: Sql): Sql {
  const viewerId = viewer.id;
  return sql`
    SELECT c.id, c."lastMessageAt", ${isOpenTo(viewerId)} AS "isOpen", ${isShieldedFrom(viewer)} AS shielded, ${restrictionFor(viewer)},
      CASE WHEN c."firstId" = ${viewerId} THEN c."firstUnread" ELSE c."secondUnread" END AS "unreadCount",
      u.id AS "otherId", p.username, p."accountType", p.verified,
      ${nameAsSeenBy(viewerId, 'p')} AS "displayName", ${photoKeyAsSeenBy(viewerId, 'p')} AS "photoKey",
      ${OFFER_NAME_COLUMNS},
      m."senderId" AS "lastSenderId", SUBSTR(m.body, 1, 200) AS "lastBody"
    FROM ${conversations} c
    LEFT JOIN users u ON u.id = ${otherThan(viewerId)} AND u."deletedAt" IS NULL
    LEFT JOIN profiles p ON p."userId" = u.id
    LEFT JOIN offers o ON o.id = c."offerId"
    LEFT JOIN messages m ON m.id = (SELECT id FROM messages WHERE "conversationId" = c.id ORDER BY sequence DESC LIMIT 1)`;
}

function toPartner(row: ConversationRow): ChatPartner | null {
  if (!row.otherId) return null;
  return {
    id: row.otherId,
    username: row.username,
    displayName: row.displayName,
    accountType: row.accountType,
    verified: !row.restricted && Boolean(row.verified),
    thumbnailUrl: row.restricted ? null : row.photoKey && thumbnailUrl(row.photoKey),
  };
}

export function toConversation(row: ConversationRow, viewerId: string, language: Language): Conversation {
  const other = toPartner(row);
  // A deleted club's offer would tell who it was.
  const offer = other && toOfferName(row);
  const senderId = other || row.lastSenderId === viewerId ? row.lastSenderId : null;
  return {
    id: row.id,
    title: other?.displayName ?? DELETED_USER[language],
    other,
    canWrite: Boolean(row.isOpen && !row.shielded),
    shielded: Boolean(row.isOpen && row.shielded),
    offerId: offer?.id ?? null,
    offer,
    unreadCount: row.isOpen ? row.unreadCount : 0,
    lastMessage: row.lastBody === null ? null : { senderId, body: row.lastBody },
    lastMessageAt: toInstant(row.lastMessageAt),
  };
}

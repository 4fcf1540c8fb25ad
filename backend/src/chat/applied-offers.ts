import type { ChatOffer, Conversation } from '@cantera/domain/chat/replies';
import sql from 'sql-template-tag';
import type { Database } from '../common/database/database';
import { OFFER_NAME_COLUMNS, toOfferName, type OfferNameRow } from '../common/offer-names';
import { PAGE_LIMIT } from '../common/paging';
import { found } from '../common/problem';
import type { Viewer } from '../common/viewer';

/** The offers that a chat can be about, each with its latest application. None once the two are parted. */
export async function appliedOffers(db: Database, viewer: Viewer, chat: Conversation): Promise<ChatOffer[]> {
  if (!chat.offer || !chat.other || !chat.canWrite) return [];
  const applicantId = viewer.accountType === 'club' ? chat.other.id : viewer.id;
  const rows = await db.all<OfferNameRow & Pick<ChatOffer, 'applicationStatus'>>(sql`
    SELECT ${OFFER_NAME_COLUMNS}, a.status AS "applicationStatus" FROM applications a JOIN offers o ON o.id = a."offerId"
    WHERE a."applicantId" = ${applicantId} AND a."conversationId" = ${chat.id} ORDER BY a.id DESC ${PAGE_LIMIT}`);
  return rows
    .filter((row, index) => rows.findIndex(({ offerId }) => offerId === row.offerId) === index)
    .map((row) => ({ ...found(toOfferName(row)), applicationStatus: row.applicationStatus }));
}

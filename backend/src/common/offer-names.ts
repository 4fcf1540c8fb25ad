import type { OfferName } from '@cantera/domain/offers/replies';
import sql from 'sql-template-tag';

/** Its `offerId` is null where a left join found no offer. */
export type OfferNameRow = Pick<OfferName, 'title' | 'targetRole'> & {
  offerId: string | null;
  offerSport: OfferName['sport'];
  offerPosition: OfferName['positionCode'];
  offerBranch: OfferName['branch'];
  offerDeletedAt: number | null;
};

/** For an `offers` row aliased `o`. The columns are renamed, so that they can sit beside a profile's. */
export const OFFER_NAME_COLUMNS = sql`o.id AS "offerId", o.title, o."targetRole", o.sport AS "offerSport",
  o."positionCode" AS "offerPosition", o.branch AS "offerBranch", o."deletedAt" AS "offerDeletedAt"`;

export function toOfferName(row: OfferNameRow): OfferName | null {
  if (!row.offerId) return null;
  return {
    id: row.offerId,
    title: row.title,
    sport: row.offerSport,
    targetRole: row.targetRole,
    positionCode: row.offerPosition,
    branch: row.offerBranch,
    deleted: row.offerDeletedAt !== null,
  };
}

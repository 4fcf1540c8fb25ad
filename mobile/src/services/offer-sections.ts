import type { Page } from '@cantera/domain/common/replies';
import type { OfferCard } from '@cantera/domain/offers/replies';
import type { Filters } from '@cantera/domain/search/editing';
import { fetchOffers } from './offers';

type Section = 'forMe' | 'notForMe';

/** `heads` is set on the first offer of a section. */
export type ListedOffer = OfferCard & { heads?: Section };

async function fetchSection(section: Section, filters: Filters, cursor?: string): Promise<Page<ListedOffer>> {
  const { items, nextCursor } = await fetchOffers({ ...filters, [section]: true, cursor });
  return {
    items: items.map((offer, index) => (index === 0 && !cursor ? { ...offer, heads: section } : offer)),
    nextCursor: nextCursor && `${section} ${nextCursor}`,
  };
}

/** With `forMe`, one list of two searches: the offers for the reader, and then all the others. */
export async function fetchOfferSections(
  { forMe, ...filters }: Filters,
  cursor?: string,
): Promise<Page<ListedOffer>> {
  if (!forMe) return fetchOffers({ ...filters, cursor });
  const [section, within] = cursor?.split(' ') ?? [];
  if (section === 'notForMe') return fetchSection(section, filters, within);
  // Most people's fit on one page, so the others are asked for at the same time.
  const [mine, others] = await Promise.all([
    fetchSection('forMe', filters, within),
    fetchSection('notForMe', filters),
  ]);
  return mine.nextCursor ? mine : { items: [...mine.items, ...others.items], nextCursor: others.nextCursor };
}

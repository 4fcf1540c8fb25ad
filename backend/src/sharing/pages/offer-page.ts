import { catalogLabels } from '@cantera/domain/wording/catalog-labels';
import { dotted, textsIn, type Locale } from '@cantera/domain/wording/locale';
import { OFFER_WORDS, offerWording } from '@cantera/domain/wording/offer-wording';
import { SPORT_TEXTS } from '@cantera/domain/wording/sport-texts';
import type { SharedOffer } from '../shared-things';
import type { Page } from './page';
import { PAGE_TEXTS } from './texts';

/** What an offer's card shows. Its description and requirements cost an open, so they are never read. */
export function offerPage({ offer, club }: SharedOffer, locale: Locale): Page {
  const t = textsIn(PAGE_TEXTS, locale);
  const terms = textsIn(SPORT_TEXTS, locale);
  const wording = offerWording(locale);
  const heading = wording.title(offer);
  const criteria = wording.criteria(offer);
  const place = dotted(offer.place, catalogLabels(locale).region(offer.region));
  const isOpen = offer.status === 'open';
  return {
    locale,
    owner: club,
    heading,
    subheading: club.displayName,
    place,
    title: dotted(heading, club.displayName),
    summary: dotted(wording.closing(offer), place, ...criteria.map(({ value }) => value)),
    notice: isOpen ? undefined : textsIn(OFFER_WORDS, locale)('closedHint'),
    facts: [
      ...criteria.map(({ name, value }) => ({ label: terms(name), value })),
      ...(isOpen ? [{ label: t('deadline'), value: wording.closing(offer) }] : []),
    ],
    sections: [{ title: t('terms'), rows: offer.terms ? [{ detail: '', note: offer.terms, depth: 0 }] : [] }],
    button: { href: `/offers/${offer.id}`, label: t(isOpen ? 'apply' : 'seeOffer') },
  };
}

import type { OfferSummary } from '@cantera/domain/offers/replies';
import type { OfferShelf } from '@cantera/domain/offers/statuses';
import type { ReactElement } from 'react';
import { useOfferTexts } from '../../i18n/offers';
import { Tag } from '../ui/Tag';
import type { Tone } from '../ui/tones';

const TONE_OF: Record<OfferShelf, Tone> = {
  draft: 'warning',
  open: 'success',
  closed: 'neutral',
  deleted: 'neutral',
};

export function OfferStatusTag({ offer }: { offer: OfferSummary }): ReactElement {
  const t = useOfferTexts();
  const shelf = offer.deleted ? 'deleted' : offer.status;
  return <Tag label={t(shelf)} tone={TONE_OF[shelf]} />;
}

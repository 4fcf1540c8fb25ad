import type { Card } from '@cantera/domain/profiles/replies';
import { memo, type ReactElement } from 'react';
import { useCatalog } from '../../hooks/useCatalog';
import { useSportTexts } from '../../i18n/sport';
import { dotted } from '../../utils/text';
import { CareerLine } from '../history/CareerLine';
import { AccountRow } from '../profile/AccountRow';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

/** Enough to choose by, without spending an open. `showSport` is for a search of every sport. */
export const ResultRow = memo(function ResultRow({
  card,
  showSport,
}: {
  card: Card;
  showSport: boolean;
}): ReactElement {
  const t = useSportTexts();
  const labels = useCatalog();
  const facts = dotted(
    showSport && labels.sport(card.sport),
    labels.specialty(card.specialty),
    labels.category(card.sport, card.categoryCode),
    card.level && t(card.level),
    card.branch && t(card.branch),
  );
  return (
    <AccountRow card={card}>
      {facts !== '' && (
        <Text variant="small" ink="muted" numberOfLines={2}>
          {facts}
        </Text>
      )}
      <CareerLine card={card} />
      {card.available && <Tag tone="success" label={t('available')} />}
    </AccountRow>
  );
});

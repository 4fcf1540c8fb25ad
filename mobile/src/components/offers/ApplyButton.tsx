import type { OfferCard } from '@cantera/domain/offers/replies';
import type { ReactElement } from 'react';
import { useOnline } from '../../hooks/useOnline';
import { useApplicationTexts } from '../../i18n/applications';
import { Button } from '../ui/Button';

interface Props {
  offer: OfferCard;
  onApply: () => void;
  /** Shows as applied already, without waiting for the cached lists to be redrawn. */
  sending: boolean;
  /** On a card, where it is one of many. */
  compact?: boolean;
  grow?: boolean;
}

export function ApplyButton({ offer, onApply, sending, ...size }: Props): ReactElement {
  const t = useApplicationTexts();
  const online = useOnline();
  if (offer.applied || sending) {
    // It takes the second tap of a double tap, so it leads nowhere.
    return <Button {...size} variant="success" icon="checkmark-circle" label={t('applied')} />;
  }
  return (
    <Button
      {...size}
      variant={size.compact ? 'outline' : 'primary'}
      label={t('apply')}
      disabled={!online || offer.status !== 'open'}
      onPress={onApply}
    />
  );
}

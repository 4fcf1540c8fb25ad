import type { OfferSummary } from '@cantera/domain/offers/replies';
import { offerPagePath } from '@cantera/domain/sharing/paths';
import type { ReactElement } from 'react';
import { useAbout } from '../../hooks/useAbout';
import { useOfferWording } from '../../hooks/useOfferWording';
import { useShare } from '../../hooks/useShare';
import { useSharingTexts } from '../../i18n/sharing';
import { IconButton } from '../ui/IconButton';

export function ShareOfferButton({ offer }: { offer: OfferSummary }): ReactElement | null {
  const t = useSharingTexts();
  const wording = useOfferWording();
  const share = useShare();
  const origin = useAbout().data?.origin;
  if (offer.status !== 'open' || !origin) return null;
  return (
    <IconButton
      icon="share-social-outline"
      label={t('shareOffer')}
      onPress={() => share({ text: wording.title(offer), url: origin + offerPagePath(offer.id) })}
    />
  );
}

import type { OfferSummary } from '@cantera/domain/offers/replies';
import { offerPagePath } from '@cantera/domain/sharing/paths';
import { useAbout } from '../../hooks/useAbout';
import { useOfferWording } from '../../hooks/useOfferWording';
import { useShare } from '../../hooks/useShare';
import { useSharingTexts } from '../../i18n/sharing';
import type { MenuAction } from '../ui/MenuButton';

/** Shares an open offer's public page. */
export function useShareOffer(offer: OfferSummary | undefined): MenuAction | false {
  const t = useSharingTexts();
  const wording = useOfferWording();
  const share = useShare();
  const origin = useAbout().data?.origin;
  if (offer?.status !== 'open' || !origin) return false;
  return {
    label: t('shareOffer'),
    icon: 'share-social-outline',
    onPress: () => share({ text: wording.title(offer), url: origin + offerPagePath(offer.id) }),
  };
}

import { THE_REST } from '@cantera/domain/applications/statuses';
import type { ApplicationCounts, OfferSummary } from '@cantera/domain/offers/replies';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { useCommonTexts } from '../../i18n/common';
import { useDecisionTexts } from '../../i18n/decisions';
import { fetchApplicantsCsv } from '../../services/applications';
import { offerFile } from '../../services/text-file';
import { deviceDate } from '../../utils/plain-date';
import { useShareOffer } from '../sharing/useShareOffer';
import { Button } from '../ui/Button';
import type { MenuAction } from '../ui/MenuButton';
import { Notice } from '../ui/Notice';
import { CloseOfferSheet } from './CloseOfferSheet';

interface OfferTools {
  edit: MenuAction | false;
  others: (MenuAction | false)[];
  /** Says that a closed offer has applicants with no answer. */
  reminder: ReactNode;
  sheet: ReactNode;
}

/** What a club does with the offer whose applicants it is reading. */
export function useOfferTools(offer: OfferSummary, counts: ApplicationCounts): OfferTools {
  const t = useDecisionTexts();
  const common = useCommonTexts();
  const navigation = useNavigation();
  const [isClosing, setClosing] = useState(false);
  const exporting = useMutation({
    mutationFn: async () => offerFile(`cantera-${deviceDate()}`, 'csv', await fetchApplicantsCsv(offer.id)),
    onError: useErrorToast(),
  });
  const share = useShareOffer(offer);
  const edit = (): void => navigation.navigate('OfferEditor', { offerId: offer.id });
  const close = (): void => setClosing(true);
  const waiting = THE_REST.reduce((sum, status) => sum + counts[status], 0);
  return {
    edit: !offer.deleted && { label: common('edit'), icon: 'create-outline', onPress: edit },
    others: [
      share,
      {
        label: t('export'),
        icon: 'download-outline',
        onPress: () => exporting.isPending || exporting.mutate(),
      },
      offer.status === 'open' && { label: t('close'), icon: 'lock-closed-outline', onPress: close },
    ],
    reminder: offer.status === 'closed' && !offer.deleted && waiting > 0 && (
      <Notice tone="warning" message={t('stillWaiting', { count: waiting })}>
        <Button compact variant="secondary" label={t('rejectRest')} onPress={close} />
      </Notice>
    ),
    sheet: isClosing && <CloseOfferSheet offer={offer} onClose={() => setClosing(false)} />,
  };
}

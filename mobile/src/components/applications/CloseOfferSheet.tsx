import { ClosingInput } from '@cantera/domain/applications/inputs';
import type { Offer, OfferSummary } from '@cantera/domain/offers/replies';
import type { ReactElement } from 'react';
import { useCloseOffer } from '../../hooks/useDecisions';
import { useForm } from '../../hooks/useForm';
import { useDecisionTexts } from '../../i18n/decisions';
import { flashMessage } from '../../store/overlays';
import { FormSheet } from '../form/FormSheet';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';
import { Text } from '../ui/Text';

interface Props {
  offer: OfferSummary;
  onClosed?: (offer: Offer) => void;
  onClose: () => void;
}

/** Closes an offer, and can reject the rest. For an offer that has closed already, it only does that. */
export function CloseOfferSheet({ offer, onClosed, onClose }: Props): ReactElement {
  const t = useDecisionTexts();
  const closeOffer = useCloseOffer(offer.id);
  const isOpen = offer.status === 'open';
  const form = useForm({
    inputClass: ClosingInput,
    initialValues: { rejectRest: !isOpen, message: '' },
    onSubmit: async (input) => {
      const closed = await closeOffer(input);
      onClose();
      onClosed?.(closed);
      flashMessage({ message: t(isOpen ? 'closed' : 'restRejected') });
    },
  });
  const label = t(isOpen ? 'close' : 'rejectRest');
  return (
    <FormSheet title={label} form={form} submitLabel={label} onClose={onClose}>
      <Text ink="muted">{t(isOpen ? 'closeHint' : 'rejectRestHint')}</Text>
      {isOpen && (
        <SwitchField label={t('rejectRest')} hint={t('rejectRestHint')} {...form.field('rejectRest')} />
      )}
      <TextField optional multiline label={t('message')} hint={t('messageHint')} {...form.field('message')} />
    </FormSheet>
  );
}

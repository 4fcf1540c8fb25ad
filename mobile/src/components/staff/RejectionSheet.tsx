import { decisionFaults, VerificationDecision } from '@cantera/domain/verification/inputs';
import type { ReactElement } from 'react';
import { useForm } from '../../hooks/useForm';
import { useStaffTexts } from '../../i18n/staff';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { Sheet } from '../ui/Sheet';

interface Props {
  open: boolean;
  onClose: () => void;
  onReject: (decision: VerificationDecision) => Promise<unknown>;
}

/** It stays mounted while closed, so that the reason survives another look at the document. */
export function RejectionSheet({ open, onClose, onReject }: Props): ReactElement | null {
  const t = useStaffTexts();
  const form = useForm({
    inputClass: VerificationDecision,
    initialValues: { status: 'rejected', reason: '' },
    moreFaults: decisionFaults,
    onSubmit: (decision) => onReject(decision).then(onClose),
  });
  if (!open) return null;
  return (
    <Sheet
      title={t('rejectTitle')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('sendRejection')} />}
    >
      <TextField multiline autoFocus label={t('reason')} hint={t('reasonHint')} {...form.field('reason')} />
    </Sheet>
  );
}

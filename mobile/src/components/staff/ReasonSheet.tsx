import { ReasonInput } from '@cantera/domain/moderation/inputs';
import type { ReactElement } from 'react';
import { useForm } from '../../hooks/useForm';
import { useStaffTexts } from '../../i18n/staff';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export interface ReasonQuestion {
  title: string;
  warning?: string;
  confirmLabel: string;
  onConfirm: (reason: string) => void;
}

interface Props {
  /** Closed without one. */
  question: ReasonQuestion | undefined | false;
  onClose: () => void;
}

/** Asks for the reason that the account concerned will read. It stays mounted, so that the text survives a failure. */
export function ReasonSheet({ question, onClose }: Props): ReactElement | null {
  const t = useStaffTexts();
  const form = useForm({
    inputClass: ReasonInput,
    initialValues: { reason: '' },
    onSubmit: async ({ reason }) => {
      if (question) question.onConfirm(reason);
      onClose();
    },
  });
  if (!question) return null;
  return (
    <Sheet
      title={question.title}
      onClose={onClose}
      footer={<SubmitButton form={form} label={question.confirmLabel} />}
    >
      {question.warning && (
        <Text variant="small" ink="muted">
          {question.warning}
        </Text>
      )}
      <TextField multiline autoFocus label={t('reason')} hint={t('reasonHint')} {...form.field('reason')} />
    </Sheet>
  );
}

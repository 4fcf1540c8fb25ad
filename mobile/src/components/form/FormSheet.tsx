import { useState, type ReactElement, type ReactNode } from 'react';
import type { Form } from '../../hooks/useForm';
import { useCommonTexts } from '../../i18n/common';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { SubmitButton } from './SubmitButton';

interface Props {
  title: string;
  form: Pick<Form<object>, 'submit' | 'submitting' | 'failure' | 'notice' | 'unsaved'>;
  submitLabel: string;
  onClose: () => void;
  children?: ReactNode;
}

/** A short form in a sheet. It asks before losing changes, in its own footer, since iOS shows one sheet at a time. */
export function FormSheet({ title, form, submitLabel, onClose, children }: Props): ReactElement {
  const t = useCommonTexts();
  const [isAsking, setAsking] = useState(false);
  const question = (
    <>
      <Notice announced tone="warning" message={t('discardTitle')} />
      <Row>
        <Button grow variant="secondary" label={t('cancel')} onPress={() => setAsking(false)} />
        <Button grow variant="danger" label={t('discard')} onPress={onClose} />
      </Row>
    </>
  );
  return (
    <Sheet
      title={title}
      onClose={() => (form.unsaved ? setAsking(true) : form.submitting || onClose())}
      footer={isAsking ? question : <SubmitButton form={form} label={submitLabel} />}
    >
      {children}
    </Sheet>
  );
}

import { badgeFaults, LicenceInput } from '@cantera/domain/verification/inputs';
import type { FieldFaults } from '@cantera/domain/input/check';
import type { VerificationRequest } from '@cantera/domain/verification/replies';
import type { ImagePickerAsset } from 'expo-image-picker';
import { useState, type ReactElement } from 'react';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useMe } from '../../hooks/useMe';
import { useRequestVerification } from '../../hooks/useVerification';
import { useVerificationTexts } from '../../i18n/verification';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { DocumentField } from './DocumentField';

const NO_DOCUMENT: FieldFaults = {
  document: { es: 'Elige una foto de tu documento.', en: 'Choose a photo of your document.' },
};

/** Asks for the badge, or sends the document that the latest request waits for. */
export function RequestForm({ latest }: { latest: VerificationRequest | null }): ReactElement {
  const t = useVerificationTexts();
  const isClub = useMe().accountType === 'club';
  const forBadge = !latest?.needsDocument;
  const request = useRequestVerification();
  const [progress, setProgress] = useState(0);
  const form = useForm({
    inputClass: LicenceInput,
    initialValues: { licenceNumber: latest?.licenceNumber ?? '', document: null as ImagePickerAsset | null },
    moreFaults: (input, { document }) => ({
      ...(forBadge && badgeFaults(input)),
      ...(!document && NO_DOCUMENT),
    }),
    onSubmit: async (input, { document }) => {
      if (document) await request(document, input.licenceNumber, setProgress);
    },
  });
  useLeaveGuard(form.unsaved);
  return (
    <>
      <Column gap="xs">
        <Text variant="title">{t(forBadge ? 'pitch' : 'proveAge')}</Text>
        <Text variant="small" ink="muted">
          {forBadge ? t(isClub ? 'clubPitchHint' : 'pitchHint') : t('proveAgeHint')}
        </Text>
      </Column>
      <DocumentField {...form.field('document')} />
      {forBadge && (
        <TextField
          label={t('licence')}
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={form.submit}
          {...form.field('licenceNumber')}
        />
      )}
      <Notice icon="lock-closed" message={t('privacy')} />
      {form.submitting && progress > 0 && <ProgressBar fraction={progress} label={t('uploading')} />}
      <SubmitButton form={form} label={t(forBadge ? 'submit' : 'sendDocument')} />
    </>
  );
}

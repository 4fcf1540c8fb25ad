import { ReportInput } from '@cantera/domain/moderation/inputs';
import { REPORT_TARGETS, REPORTED_MESSAGES } from '@cantera/domain/moderation/replies';
import type { ReactElement } from 'react';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/ui/Notice';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useReportTexts } from '../../i18n/report';
import type { ScreenProps } from '../../navigation/types';
import { fileReport } from '../../services/moderation';
import { flashMessage } from '../../store/overlays';

export default function ReportScreen({ navigation, route }: ScreenProps<'Report'>): ReactElement {
  const t = useReportTexts();
  const { targetType, targetId, conversationId } = route.params;
  const form = useForm({
    inputClass: ReportInput,
    initialValues: { targetType, targetId, conversationId, reason: '' },
    onSubmit: async (input) => {
      await fileReport(input);
      flashMessage({ message: t('sent') });
      navigation.goBack();
    },
  });
  useLeaveGuard(form.unsaved);
  return (
    <Screen
      scroll
      title={t(REPORT_TARGETS.includes(targetType) ? targetType : 'user')}
      footer={<SubmitButton form={form} label={t('submit')} />}
    >
      <TextField
        multiline
        autoFocus
        label={t('reason')}
        placeholder={t('placeholder')}
        {...form.field('reason')}
      />
      {conversationId && (
        <Notice icon="chatbubbles-outline" message={t('withChat', { messages: REPORTED_MESSAGES })} />
      )}
      <Notice icon="lock-closed" message={t('privacy')} />
    </Screen>
  );
}

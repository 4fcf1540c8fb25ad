import { PasteInput } from '@cantera/domain/history/paste/inputs';
import type { PreviewRow } from '@cantera/domain/history/paste/replies';
import { getStringAsync } from 'expo-clipboard';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useForm } from '../../hooks/useForm';
import { useMe } from '../../hooks/useMe';
import { usePasteTexts } from '../../i18n/history-paste';
import { previewPaste } from '../../services/history-paste';
import { flashMessage } from '../../store/overlays';
import { typeScale } from '../../theme';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface Props {
  text: string;
  onType: (text: string) => void;
  onRead: (text: string, rows: PreviewRow[]) => void;
}

export function PasteText({ text, onType, onRead }: Props): ReactElement {
  const t = usePasteTexts();
  const isClub = useMe().accountType === 'club';
  const form = useForm({
    inputClass: PasteInput,
    initialValues: { text },
    onSubmit: async (input) => onRead(input.text, (await previewPaste(input.text)).rows),
  });
  const typed = form.values.text;
  useEffect(() => onType(typed), [onType, typed]);

  async function pasteClipboard(): Promise<void> {
    const copied = await getStringAsync().catch(() => '');
    if (copied.trim()) form.change({ text: typed.trim() ? `${typed}\n${copied}` : copied });
    else flashMessage({ message: t('clipboardEmpty'), tone: 'error' });
  }
  return (
    <Screen scroll title={t('pasteTitle')} footer={<SubmitButton form={form} label={t('review')} />}>
      <Text ink="muted">{t('pasteHint')}</Text>
      <Button
        variant="outline"
        icon="clipboard-outline"
        label={t('fromClipboard')}
        onPress={() => void pasteClipboard()}
      />
      <TextField
        multiline
        autoCorrect={false}
        label={t('pasteLabel')}
        placeholder={t(isClub ? 'cabinetExample' : 'pasteExample')}
        style={styles.box}
        {...form.field('text')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ box: { ...typeScale.small, height: 280 } });

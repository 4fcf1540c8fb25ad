import type { Card } from '@cantera/domain/profiles/replies';
import { WatchInput } from '@cantera/domain/watchlist/inputs';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useErrorMessage, useErrorToast } from '../../hooks/useErrorMessage';
import { useForm } from '../../hooks/useForm';
import { useWatching } from '../../hooks/useWatchlist';
import { useCommonTexts } from '../../i18n/common';
import { useWatchTexts } from '../../i18n/watchlist';
import { flashMessage } from '../../store/overlays';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function WatchNoteSheet({ card, onClose }: { card: Card; onClose: () => void }): ReactElement {
  const t = useWatchTexts();
  const common = useCommonTexts();
  const showError = useErrorToast();
  const messageOf = useErrorMessage();
  const { watch, stop } = useWatching(card);
  const form = useForm({
    inputClass: WatchInput,
    initialValues: { note: card.note ?? '' },
    onSubmit: (_input, _values, changes) => watch(changes).then(onClose),
  });
  const removal = useMutation({
    mutationFn: async (note: Card['note']) => {
      await stop();
      onClose();
      const undo = (): void => void watch({ note }).catch(showError);
      flashMessage({ message: t('removed'), action: { label: common('undo'), onPress: undo } });
    },
  });
  return (
    <FormSheet title={card.displayName} form={form} submitLabel={common('save')} onClose={onClose}>
      <TextField optional multiline label={t('note')} hint={t('noteHint')} {...form.field('note')} />
      <Notice tone="error" message={removal.error ? messageOf(removal.error) : undefined} />
      <Button
        compact
        variant="danger"
        label={t('remove')}
        busy={removal.isPending}
        onPress={() => removal.mutate(card.note)}
      />
    </FormSheet>
  );
}

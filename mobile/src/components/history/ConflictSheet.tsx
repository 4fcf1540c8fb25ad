import type { ReactElement } from 'react';
import type { OpenConflict } from '../../hooks/useEntryWrites';
import { useEditorTexts } from '../../i18n/history-editor';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { FactChanges } from './FactChanges';

export function ConflictSheet({ conflict }: { conflict: OpenConflict | undefined }): ReactElement | null {
  const t = useEditorTexts();
  if (!conflict) return null;
  const { theirs, mine } = conflict;
  return (
    <Sheet
      title={t('conflictTitle')}
      onClose={conflict.close}
      footer={
        <>
          <Button
            variant={mine ? 'primary' : 'danger'}
            label={t(mine ? 'keepMine' : 'deleteAnyway')}
            onPress={conflict.keepMine}
          />
          <Button variant="secondary" label={t('keepTheirs')} onPress={conflict.keepTheirs} />
        </>
      }
    >
      <Text variant="small" ink="muted">
        {t('conflictHint')}
      </Text>
      <FactChanges left={theirs} right={mine} titles={[t('theirs'), t('mine')]} />
      <Notice tone="warning" message={conflict.warning} />
    </Sheet>
  );
}

import type { HistoryEntry } from '@cantera/domain/history/replies';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { useHistoryCache } from '../../hooks/useHistory';
import { useMe } from '../../hooks/useMe';
import { useEditorTexts } from '../../i18n/history-editor';
import { requestConfirmation } from '../../services/history';
import { flashMessage } from '../../store/overlays';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { statParamsOf } from './stat-params';
import type { TimelineLine } from '@cantera/domain/history/timeline-lines';
import { TimelineRow } from './TimelineRow';

function AskButton({ entry, club }: { entry: HistoryEntry; club: string }): ReactElement {
  const t = useEditorTexts();
  const cache = useHistoryCache();
  const ask = useMutation({
    mutationFn: () => requestConfirmation(entry.id),
    onSuccess: (asked) => {
      cache.put(asked);
      flashMessage({ message: t('asked') });
    },
    onError: useErrorToast(),
  });
  return (
    <Button
      compact
      variant="secondary"
      icon="shield-checkmark-outline"
      label={t('ask', { club })}
      busy={ask.isPending}
      onPress={() => ask.mutate()}
    />
  );
}

interface Props {
  line: TimelineLine;
  last: boolean;
  onMenu: (id: string) => void;
}

export const EditableRow = memo(function EditableRow({ line, last, onMenu }: Props): ReactElement {
  const t = useEditorTexts();
  const navigation = useNavigation();
  const { id, entry } = line;
  return (
    <TimelineRow
      own
      line={line}
      last={last}
      profileSport={useMe().sport}
      onPress={entry && (() => navigation.navigate('EditEntry', { id }))}
      onEditStats={(stats) => navigation.navigate('SeasonStats', statParamsOf(stats))}
      action={
        entry && (
          <IconButton
            bare
            icon="ellipsis-horizontal"
            ink="muted"
            label={t('optionsOf', { name: entry.name })}
            onPress={() => onMenu(id)}
          />
        )
      }
    >
      {entry?.club && (entry.confirmation === 'none' || entry.confirmation === 'declined') && (
        <AskButton entry={entry} club={entry.club.displayName} />
      )}
    </TimelineRow>
  );
});

import type { HistoryEntry } from '@cantera/domain/history/replies';
import { isSpellAsPlayer } from '@cantera/domain/history/stat-rules';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { useHistoryCache } from '../../hooks/useHistory';
import { useMe } from '../../hooks/useMe';
import { useInviteClub } from '../../hooks/useShare';
import { useCareerTexts } from '../../i18n/career';
import { useCommonTexts } from '../../i18n/common';
import { useEditorTexts } from '../../i18n/history-editor';
import { useSharingTexts } from '../../i18n/sharing';
import { reorderEntries } from '../../services/history';
import { MenuSheet } from '../ui/MenuButton';

interface Props {
  entry: HistoryEntry;
  tied: HistoryEntry[];
  onDelete: () => void;
  onClose: () => void;
}

export function EntryMenu({ entry, tied, onDelete, onClose }: Props): ReactElement {
  const t = useEditorTexts();
  const career = useCareerTexts();
  const common = useCommonTexts();
  const navigation = useNavigation();
  const cache = useHistoryCache();
  const showError = useErrorToast();
  const { accountType } = useMe();
  const sharing = useSharingTexts();
  const invite = useInviteClub();
  const awaitsItsClub = entry.kind === 'club' && !entry.clubId && entry.confirmation !== 'confirmed';
  const { id } = entry;
  const place = tied.indexOf(entry);

  const moveTo = (target: number): void => {
    const order = tied.filter((other) => other !== entry);
    order.splice(target, 0, entry);
    reorderEntries(order).then(cache.putAll, showError);
  };
  const edit = (): void => navigation.navigate('EditEntry', { id });
  return (
    <MenuSheet
      title={entry.name}
      onClose={onClose}
      actions={[
        { label: common('edit'), icon: 'pencil-outline', onPress: edit },
        entry.kind === 'club' && {
          label: career('addTrophy'),
          icon: 'trophy-outline',
          onPress: () => navigation.navigate('NewEntry', { kind: 'trophy', spellId: id }),
        },
        isSpellAsPlayer(entry, accountType) && {
          label: t('addStats'),
          icon: 'stats-chart-outline',
          onPress: () => navigation.navigate('SeasonStats', { spellId: id }),
        },
        accountType !== 'club' &&
          entry.kind !== 'qualification' &&
          !entry.clubId &&
          entry.confirmation !== 'confirmed' && { label: t('linkToAsk'), icon: 'link', onPress: edit },
        awaitsItsClub &&
          invite !== undefined && {
            label: sharing('inviteClub'),
            icon: 'share-social-outline',
            onPress: () => invite(entry.name),
          },
        place > 0 && { label: t('moveUp'), icon: 'arrow-up', onPress: () => moveTo(place - 1) },
        place < tied.length - 1 && {
          label: t('moveDown'),
          icon: 'arrow-down',
          onPress: () => moveTo(place + 1),
        },
        {
          label: t('versions'),
          icon: 'time-outline',
          onPress: () => navigation.navigate('EntryVersions', { id }),
        },
        { label: common('delete'), icon: 'trash-outline', destructive: true, onPress: onDelete },
      ]}
    />
  );
}

import type { Card } from '@cantera/domain/profiles/replies';
import { useState, type ReactNode } from 'react';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { useWatching } from '../../hooks/useWatchlist';
import { useWatchTexts } from '../../i18n/watchlist';
import { flashMessage } from '../../store/overlays';
import type { MenuAction } from '../ui/MenuButton';
import { InviteSheet } from './InviteSheet';
import { WatchNoteSheet } from './WatchNoteSheet';

interface ProspectActions {
  /** Starts watching in one tap, and from then on opens the note. */
  watch: MenuAction;
  invite: MenuAction;
  /** The sheet that one of them has opened. */
  sheet: ReactNode;
}

/** What a club does with a person's card, for buttons or for a menu. */
export function useProspectActions(card: Card): ProspectActions {
  const t = useWatchTexts();
  const showError = useErrorToast();
  const { watch } = useWatching(card);
  const [opened, setOpened] = useState<'note' | 'invite'>();
  const Opened = opened && { note: WatchNoteSheet, invite: InviteSheet }[opened];
  const name = card.displayName;
  const openNote = (): void => setOpened('note');
  async function startWatching(): Promise<void> {
    await watch();
    flashMessage({ message: t('watching'), action: { label: t('addNote'), onPress: openNote } });
  }
  return {
    watch: card.watched
      ? { label: t('noteOn', { name }), icon: 'bookmark', onPress: openNote }
      : {
          label: t('watch', { name }),
          icon: 'bookmark-outline',
          onPress: () => void startWatching().catch(showError),
        },
    invite: { label: t('invite', { name }), icon: 'paper-plane-outline', onPress: () => setOpened('invite') },
    sheet: Opened && <Opened card={card} onClose={() => setOpened(undefined)} />,
  };
}

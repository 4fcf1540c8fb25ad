import type { HistoryEntry } from '@cantera/domain/history/replies';
import type { Card } from '@cantera/domain/profiles/replies';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCatalog } from '../../hooks/useCatalog';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { useHistoryCache } from '../../hooks/useHistory';
import { useMe } from '../../hooks/useMe';
import { useShownQuery } from '../../hooks/useShownQuery';
import { useSharingTexts } from '../../i18n/sharing';
import { changeEntry, requestConfirmation } from '../../services/history';
import { queryKeys } from '../../services/query-keys';
import { dismissClubMatch, fetchClubMatches } from '../../services/sharing';
import { flashMessage } from '../../store/overlays';
import { space } from '../../theme';
import { dotted } from '../../utils/text';
import { AccountName } from '../profile/AccountName';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

function Match({ club, spells }: { club: Card; spells: HistoryEntry[] }): ReactElement {
  const t = useSharingTexts();
  const labels = useCatalog();
  const me = useMe();
  const cache = useHistoryCache();
  const showError = useErrorToast();
  const linking = useMutation({
    mutationFn: async () => {
      for (const spell of spells)
        await requestConfirmation((await changeEntry(spell, { clubId: club.id })).id);
    },
    onSuccess: () => flashMessage({ message: t('asked'), tone: 'success' }),
    onError: showError,
    onSettled: cache.refresh,
  });
  const dismiss = (): void => void dismissClubMatch(me.id, club.id).then(cache.refresh, showError);
  return (
    <Panel gap="sm" style={styles.panel}>
      <Row>
        <Avatar account={club} size={40} />
        <Column grow gap="none">
          <AccountName account={club} whole />
          <Text variant="caption" ink="muted">
            {dotted(`@${club.username}`, labels.region(club.region))}
          </Text>
        </Column>
      </Row>
      <Text variant="small">
        {t('clubIsHereHint', { count: spells.length, name: spells[0]?.name ?? '' })}
      </Text>
      <Row>
        <Button compact grow variant="ghost" label={t('notMyClub')} onPress={dismiss} />
        <Button
          compact
          grow
          variant="outline"
          label={t('linkAndAsk')}
          busy={linking.isPending}
          disabled={linking.isSuccess}
          onPress={() => linking.mutate()}
        />
      </Row>
    </Panel>
  );
}

/** Offers to link unlinked spells to a verified club of the same name, one club at a time. */
export function ClubMatches({ entries }: { entries: HistoryEntry[] }): ReactElement | null {
  const { id, accountType } = useMe();
  const unlinked = entries.filter(({ kind, clubId }) => kind === 'club' && !clubId);
  const { data: matches = [] } = useShownQuery({
    queryKey: queryKeys.clubMatches,
    queryFn: () => fetchClubMatches(id),
    enabled: accountType !== 'club' && unlinked.length > 0,
  });
  const match = matches
    .map(({ club, entryIds }) => ({ club, spells: unlinked.filter((spell) => entryIds.includes(spell.id)) }))
    .find(({ spells }) => spells.length > 0);
  return match ? <Match key={match.club.id} {...match} /> : null;
}

const styles = StyleSheet.create({ panel: { marginTop: space.sm } });

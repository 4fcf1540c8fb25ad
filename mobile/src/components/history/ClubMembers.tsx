import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEntryWording } from '../../hooks/useEntryWording';
import { useMembers } from '../../hooks/useHistoryReview';
import { useCareerTexts } from '../../i18n/career';
import { space } from '../../theme';
import { AccountRow } from '../profile/AccountRow';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';

/** Those whose spells the club has confirmed. */
export function ClubMembers({ clubId }: { clubId: string }): ReactElement {
  const t = useCareerTexts();
  const wording = useEntryWording();
  const query = useMembers(clubId);
  const members = query.data?.pages.flatMap((page) => page.items) ?? [];
  const groups = [
    { title: t('currentMembers'), listed: members.filter(({ current }) => current) },
    { title: t('formerMembers'), listed: members.filter(({ current }) => !current) },
  ].filter(({ listed }) => listed.length > 0);
  return (
    <>
      {groups.map(({ title, listed }) => (
        <Panel key={title} title={title} gap="xs" style={styles.panel}>
          <View style={styles.rows}>
            {listed.map((member) => (
              <AccountRow
                key={member.id}
                card={member}
                subtitle={member.spells.map(wording.seasons).join(', ')}
              />
            ))}
          </View>
        </Panel>
      ))}
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label={t('moreMembers')}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { paddingBottom: 0, overflow: 'hidden' },
  // The last row's divider falls outside the panel.
  rows: { marginHorizontal: -space.md, marginBottom: -1 },
});

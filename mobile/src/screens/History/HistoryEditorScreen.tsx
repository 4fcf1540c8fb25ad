import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EditorTimeline } from '../../components/history/EditorTimeline';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { NothingHere } from '../../components/ui/NothingHere';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Layout';
import { Loaded } from '../../components/ui/Loaded';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { historyQuery, statsQuery } from '../../hooks/useHistory';
import { useMe } from '../../hooks/useMe';
import { useShownQuery } from '../../hooks/useShownQuery';
import { useCareerTexts } from '../../i18n/career';
import { useEditorTexts } from '../../i18n/history-editor';
import { offerFile } from '../../services/text-file';
import { fetchHistoryCsv } from '../../services/history';

export default function HistoryEditorScreen(): ReactElement {
  const t = useEditorTexts();
  const career = useCareerTexts();
  const navigation = useNavigation();
  const { accountType, username } = useMe();
  const isClub = accountType === 'club';
  const history = useShownQuery(historyQuery);
  const stats = useShownQuery({ ...statsQuery, enabled: !isClub });
  const entries = history.data?.items ?? [];
  const exporting = useMutation({
    mutationFn: async () => offerFile(`cantera-${username}`, 'csv', await fetchHistoryCsv()),
    onError: useErrorToast(),
  });

  const paste = (): void => navigation.navigate('HistoryPaste');
  const addTrophy = (): void => navigation.navigate('NewEntry', { kind: 'trophy' });
  const footer = (
    <Row>
      <IconButton icon="clipboard-outline" label={career('paste')} style={styles.square} onPress={paste} />
      {isClub ? (
        <Button grow label={career('addTrophy')} onPress={addTrophy} />
      ) : (
        <>
          <IconButton
            icon="trophy-outline"
            label={career('addTrophy')}
            style={styles.square}
            onPress={addTrophy}
          />
          <Button
            grow
            label={career(entries.some(({ kind }) => kind === 'club') ? 'addNextClub' : 'addClub')}
            onPress={() => navigation.navigate('NewEntry', { kind: 'club' })}
          />
        </>
      )}
    </Row>
  );
  const empty = isClub ? 'emptyCabinet' : 'emptyCareer';
  return (
    <Screen
      title={career(isClub ? 'cabinet' : 'career')}
      footer={footer}
      actions={
        entries.length > 0 && (
          <IconButton
            icon="download-outline"
            label={t('exportCsv')}
            disabled={exporting.isPending}
            onPress={() => exporting.mutate()}
          />
        )
      }
    >
      <Loaded query={history}>
        {({ items }) => (
          <EditorTimeline
            entries={items}
            stats={stats.data?.items}
            empty={
              <NothingHere icon="trophy-outline" title={career(empty)} hint={career(`${empty}Hint`)}>
                <Button variant="outline" icon="clipboard-outline" label={career('paste')} onPress={paste} />
              </NothingHere>
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  square: { width: 52, height: 52 },
});

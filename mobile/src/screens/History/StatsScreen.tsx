import { spellOfLine, statLineKey, statLinesOf } from '@cantera/domain/history/stat-lines';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { statParamsOf } from '../../components/history/stat-params';
import { StatTiles } from '../../components/history/StatFigures';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Loaded } from '../../components/ui/Loaded';
import { NothingHere } from '../../components/ui/NothingHere';
import { Panel } from '../../components/ui/Panel';
import { Touchable } from '../../components/ui/Touchable';
import { historyQuery, statsQuery, useTakesStats } from '../../hooks/useHistory';
import { useMe } from '../../hooks/useMe';
import { useShownQuery } from '../../hooks/useShownQuery';
import { useStatWording } from '../../hooks/useStatWording';
import { useCareerTexts } from '../../i18n/career';
import { useEditorTexts } from '../../i18n/history-editor';
import { space } from '../../theme';
import { dotted } from '../../utils/text';

export default function StatsScreen(): ReactElement {
  const t = useEditorTexts();
  const career = useCareerTexts();
  const wording = useStatWording();
  const navigation = useNavigation();
  const { sport } = useMe();
  const stats = useShownQuery(statsQuery);
  const entries = useQuery(historyQuery).data?.items ?? [];
  const takesStats = useTakesStats(entries);
  return (
    <Screen
      title={career('stats')}
      footer={
        takesStats && <Button label={t('addSeason')} onPress={() => navigation.navigate('SeasonStats')} />
      }
    >
      <Loaded query={stats}>
        {({ items }) => (
          <FlatList
            data={statLinesOf(items)}
            keyExtractor={statLineKey}
            contentContainerStyle={styles.list}
            ListEmptyComponent={
              <NothingHere
                icon="stats-chart"
                title={t('noStats')}
                hint={t(takesStats ? 'noStatsHint' : 'statsNeedPlaying')}
              />
            }
            renderItem={({ item: line }) => (
              <Touchable onPress={() => navigation.navigate('SeasonStats', statParamsOf(line))}>
                <Panel>
                  <StatTiles
                    line={line}
                    title={dotted(wording.title(line, sport), spellOfLine(line, entries)?.name)}
                  />
                </Panel>
                <View style={styles.pencil}>
                  <Icon name="pencil" size={16} ink="muted" />
                </View>
              </Touchable>
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.md, gap: 12 },
  pencil: { position: 'absolute', top: space.md, right: space.md },
});

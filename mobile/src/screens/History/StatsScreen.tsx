import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SeasonFigures } from '../../components/history/SeasonFigures';
import { bySeason } from '../../components/history/timeline-rows';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { NothingHere } from '../../components/ui/NothingHere';
import { Icon } from '../../components/ui/Icon';
import { Loaded } from '../../components/ui/Loaded';
import { Touchable } from '../../components/ui/Touchable';
import { statsQuery } from '../../hooks/useHistory';
import { useMe } from '../../hooks/useMe';
import { useCareerTexts } from '../../i18n/career';
import { useEditorTexts } from '../../i18n/history-editor';
import { space } from '../../theme';

export default function StatsScreen(): ReactElement {
  const t = useEditorTexts();
  const career = useCareerTexts();
  const navigation = useNavigation();
  const { sport } = useMe();
  const stats = useQuery({ ...statsQuery, staleTime: 0 });
  return (
    <Screen
      title={career('stats')}
      footer={<Button label={t('addSeason')} onPress={() => navigation.navigate('SeasonStats')} />}
    >
      <Loaded query={stats}>
        {({ items }) => (
          <FlatList
            data={bySeason(items)}
            contentContainerStyle={styles.list}
            ListEmptyComponent={
              <NothingHere icon="stats-chart" title={t('noStats')} hint={t('noStatsHint')} />
            }
            renderItem={({ item }) => (
              <Touchable
                onPress={() => navigation.navigate('SeasonStats', { season: item.season, sport: item.sport })}
              >
                <SeasonFigures season={item} namesSport={item.sport !== sport} />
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
  pencil: { position: 'absolute', top: 12, right: 12 },
});

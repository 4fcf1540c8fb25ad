import { catalogOf, findTerm } from '@cantera/domain/catalog/sports';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../../hooks/useCatalog';
import { useLocale } from '../../hooks/useLocale';
import { palette, radius, space } from '../../theme';
import { dotted } from '../../utils/text';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import type { StatSeason } from './timeline-rows';

/** One season's stats. `namesSport` is for a sport other than the profile's. */
export function SeasonFigures({
  season,
  namesSport,
}: {
  season: StatSeason;
  namesSport?: boolean;
}): ReactElement {
  const labels = useCatalog();
  const { tag } = useLocale();
  const { metrics } = catalogOf(season.sport);
  return (
    <Column gap="xs" style={styles.box}>
      <Text variant="tag" ink="accentText">
        {dotted(season.season, namesSport && labels.sport(season.sport))}
      </Text>
      <Row wrap gap="none" style={styles.figures}>
        {season.stats.map(({ metricCode, value }) => {
          const metric = findTerm(metrics, metricCode);
          return (
            metric && (
              <View key={metricCode} style={styles.figure}>
                <Text variant="heading">
                  {value.toLocaleString(tag)}
                  {metric.unit ? <Text variant="caption" ink="muted">{` ${metric.unit}`}</Text> : null}
                </Text>
                <Text variant="caption" ink="muted">
                  {labels.term(metric)}
                </Text>
              </View>
            )
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { padding: 12, paddingRight: space.xs, borderRadius: radius.md, backgroundColor: palette.panel },
  figures: { alignItems: 'flex-start', rowGap: space.sm },
  figure: { width: '33.3%', minWidth: 76, paddingRight: space.xs },
});

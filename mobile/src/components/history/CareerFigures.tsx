import type { CareerSummary } from '@cantera/domain/history/replies';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCareerTexts } from '../../i18n/career';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

/** Clubs, titles and since when, in one line. */
export function CareerFigures({ career: { clubs, titles, since } }: { career: CareerSummary }): ReactElement {
  const t = useCareerTexts();
  const figure = (value: number): ReactElement => <Text variant="heading">{value}</Text>;
  const look = { variant: 'small', ink: 'muted' } as const;
  return (
    <Row wrap gap="none" style={styles.figures}>
      {clubs > 0 && (
        <Text {...look}>
          {figure(clubs)} {t('clubs', { count: clubs })}
        </Text>
      )}
      {titles > 0 && (
        <Text {...look}>
          {figure(titles)} {t('titles', { count: titles })}
        </Text>
      )}
      {since !== null && (
        <Text {...look}>
          {t('since')} {figure(since)}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ figures: { columnGap: 20 } });

import type { Card } from '@cantera/domain/profiles/replies';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCareerTexts } from '../../i18n/career';
import { dotted } from '../../utils/text';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { MARKS } from './Marks';

/** The summary of a career on a card. */
export function CareerLine({ card: { career } }: { card: Card }): ReactElement | null {
  const t = useCareerTexts();
  if (!career) return null;
  const { currentClub, lastClub, clubs, titles, since } = career;
  // Qualifications alone make no career.
  if (since === null) return null;
  const mark = career.confirmed ? 'confirmed' : career.federated ? 'federated' : 'declared';
  return (
    <Row gap="xs" style={styles.line}>
      <Icon name={MARKS[mark].icon} size={16} ink={MARKS[mark].ink} label={t(mark)} />
      <Text variant="caption" numberOfLines={2} style={styles.text}>
        {dotted(
          currentClub ?? (lastClub && `${t('lastClub')}: ${lastClub}`),
          clubs > 0 && `${clubs} ${t('clubs', { count: clubs })}`,
          titles > 0 && `${titles} ${t('titles', { count: titles })}`,
          `${t('since')} ${since}`,
        )}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-start', paddingTop: 2 }, text: { flex: 1 } });

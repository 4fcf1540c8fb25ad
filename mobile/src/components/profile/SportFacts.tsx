import type { ProfileDetails } from '@cantera/domain/profiles/replies';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCatalog } from '../../hooks/useCatalog';
import { useProfileTexts } from '../../i18n/profile';
import { useSportTexts } from '../../i18n/sport';
import { space } from '../../theme';
import { Column, Row } from '../ui/Layout';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

export function SportFacts({ profile }: { profile: ProfileDetails }): ReactElement {
  const t = useProfileTexts();
  const terms = useSportTexts();
  const labels = useCatalog();
  const { sport, level, branch } = profile;
  const facts = [
    { label: terms('sport'), value: labels.sport(sport) },
    { label: terms('category'), value: labels.category(sport, profile.categoryCode) },
    { label: terms('level'), value: level && terms(level) },
    { label: terms('branch'), value: branch && terms(branch) },
  ].filter(({ value }) => value);
  return (
    <Panel title={t('sportData')}>
      <Row wrap gap="none" style={styles.grid}>
        {facts.map(({ label, value }) => (
          <Column key={label} accessible gap="none" style={styles.fact}>
            <Text variant="caption" ink="muted">
              {label}
            </Text>
            <Text variant="strong">{value}</Text>
          </Column>
        ))}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start', rowGap: space.md },
  fact: { width: '50%', paddingRight: space.sm },
});

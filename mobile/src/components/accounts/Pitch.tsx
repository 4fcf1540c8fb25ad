import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAuthTexts } from '../../i18n/auth';
import { palette, radius, space } from '../../theme';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const PROMISES = [
  ['showCareer', 'trophy-outline'],
  ['applyNearby', 'location-outline'],
  ['talkDirectly', 'chatbubbles-outline'],
] as const;

/** What the app is for, told to someone who has no account yet. */
export function Pitch(): ReactElement {
  const t = useAuthTexts();
  return (
    <Column gap="lg">
      <Column gap="sm">
        <Text variant="display" role="heading" aria-level={2}>
          {`${t('headline')}\n`}
          <Text variant="display" ink="accentText">
            {t('headlineEnd')}
          </Text>
        </Text>
        <Text ink="muted">{t('pitch')}</Text>
      </Column>
      <Column>
        {PROMISES.map(([promise, icon]) => (
          <Row key={promise} gap="md">
            <View style={styles.tile}>
              <Icon name={icon} ink="accentText" />
            </View>
            <Text variant="label" style={styles.promise}>
              {t(promise)}
            </Text>
          </Row>
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { padding: space.sm, borderRadius: radius.button, backgroundColor: palette.accentTint },
  promise: { flex: 1 },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAuthTexts } from '../../i18n/auth';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';

export function LegalLinks(): ReactElement {
  const t = useAuthTexts();
  const navigation = useNavigation();
  return (
    <Row wrap gap="none" style={styles.links}>
      {(['terms', 'privacy'] as const).map((page) => (
        <Button
          key={page}
          compact
          role="link"
          variant="ghost"
          label={t(page)}
          onPress={() => navigation.navigate('Legal', { page })}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });

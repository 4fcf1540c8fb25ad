import type { Card, RestrictedCard } from '@cantera/domain/profiles/replies';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCommonTexts } from '../../i18n/common';
import type { TextVariant } from '../../theme';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

interface Props {
  account: Pick<Card | RestrictedCard, 'displayName' | 'verified'>;
  variant?: TextVariant;
  /** Wraps a long name instead of cutting it. */
  whole?: boolean;
}

/** Use it wherever a name shows, so that the verified badge shows too. */
export function AccountName({ account, variant = 'strong', whole }: Props): ReactElement {
  const t = useCommonTexts();
  return (
    <Row gap="xs" style={styles.shrink}>
      <Text variant={variant} numberOfLines={whole ? undefined : 1} style={styles.shrink}>
        {account.displayName}
      </Text>
      {account.verified && <Icon name="checkmark-circle" size={18} ink="info" label={t('verified')} />}
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });

import type { Card } from '@cantera/domain/profiles/replies';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { AccountRow } from '../profile/AccountRow';

/** The account that a case is about, across the top of its panel. */
export function CaseSubject({ account }: { account: Card }): ReactElement {
  return (
    <View style={styles.bleed}>
      <AccountRow card={account} />
    </View>
  );
}

const styles = StyleSheet.create({ bleed: { marginHorizontal: -space.md, marginTop: -space.sm } });

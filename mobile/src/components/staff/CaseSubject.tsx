import type { Card } from '@cantera/domain/profiles/replies';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { AccountRow } from '../profile/AccountRow';

/** The account that a case is about, across the top of its panel. A hidden one has no profile to open. */
export function CaseSubject({ account, hidden }: { account: Card; hidden?: boolean }): ReactElement {
  return (
    <View style={styles.bleed}>
      <AccountRow card={account} {...(hidden && { onPress: undefined })} />
    </View>
  );
}

const styles = StyleSheet.create({ bleed: { marginHorizontal: -space.md, marginTop: -space.sm } });

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRequests } from '../../hooks/useHistoryReview';
import { useMe } from '../../hooks/useMe';
import { useCareerTexts } from '../../i18n/career';
import { useEntryTexts } from '../../i18n/history-entry';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';

function QueueShortcut(): ReactElement {
  const t = useCareerTexts();
  const navigation = useNavigation();
  const first = useRequests('pending').data?.pages[0];
  const waiting = first?.items.length ? ` (${first.items.length}${first.nextCursor ? '+' : ''})` : '';
  return (
    <Button
      compact
      variant={waiting ? 'outline' : 'secondary'}
      icon="shield-checkmark-outline"
      label={t('confirmations') + waiting}
      style={styles.shortcut}
      onPress={() => navigation.navigate('ConfirmationQueue')}
    />
  );
}

/** The owner's ways into the history, from the profile. */
export function CareerShortcuts(): ReactElement {
  const t = useCareerTexts();
  const navigation = useNavigation();
  const fields = useEntryTexts();
  const { accountType } = useMe();
  const isClub = accountType === 'club';
  const look = { compact: true, variant: 'secondary', style: styles.shortcut } as const;
  return (
    <Row wrap>
      {!isClub && (
        <Button
          {...look}
          icon="add"
          label={t('addClub')}
          onPress={() => navigation.navigate('NewEntry', { kind: 'club' })}
        />
      )}
      <Button
        {...look}
        icon="trophy-outline"
        label={t('addTrophy')}
        onPress={() => navigation.navigate('NewEntry', { kind: 'trophy' })}
      />
      <Button
        {...look}
        icon="clipboard-outline"
        label={t('paste')}
        onPress={() => navigation.navigate('HistoryPaste')}
      />
      {isClub && <QueueShortcut />}
      {accountType === 'player' && (
        <Button
          {...look}
          icon="stats-chart-outline"
          label={t('stats')}
          onPress={() => navigation.navigate('Stats')}
        />
      )}
      {accountType === 'professional' && (
        <Button
          {...look}
          icon="school-outline"
          label={fields('qualification')}
          aria-label={t('addQualification')}
          onPress={() => navigation.navigate('NewEntry', { kind: 'qualification' })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ shortcut: { flexGrow: 1, flexBasis: '45%' } });

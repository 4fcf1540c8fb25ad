import type { FirstStepName } from '@cantera/domain/sharing/replies';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMe } from '../../hooks/useMe';
import { useShownQuery } from '../../hooks/useShownQuery';
import { useFirstStepTexts } from '../../i18n/first-steps';
import { queryKeys } from '../../services/query-keys';
import { fetchFirstSteps } from '../../services/sharing';
import { space } from '../../theme';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** What a new account can do next. It goes once every step is done. */
export default function FirstSteps(): ReactElement | null {
  const t = useFirstStepTexts();
  const navigation = useNavigation();
  const isClub = useMe().accountType === 'club';
  const steps = useShownQuery({ queryKey: queryKeys.firstSteps, queryFn: fetchFirstSteps }).data?.items ?? [];
  const doneCount = steps.filter(({ done }) => done).length;
  if (doneCount === steps.length) return null;

  const open: Record<FirstStepName, () => void> = {
    photo: () => navigation.navigate('ProfileEdit'),
    career: () => navigation.navigate('HistoryEditor'),
    offers: () => navigation.navigate('Tabs', { screen: 'Offers' }),
    firstOffer: () => navigation.navigate('OfferEditor'),
    verification: () => navigation.navigate('Verification'),
    recoveryCode: () => navigation.navigate('RecoveryCode'),
  };
  const progress = (
    <Text variant="label" ink="muted">
      {t('progress', { done: doneCount, all: steps.length })}
    </Text>
  );
  return (
    <Panel gap="none" title={t('title')} action={progress} style={styles.panel}>
      {steps.map(({ name, done }) => (
        <Touchable key={name} style={styles.step} onPress={open[name]}>
          {done ? (
            <Icon name="checkmark-circle" size={22} ink="success" label={t('done')} />
          ) : (
            <Icon name="ellipse-outline" size={22} ink="muted" />
          )}
          <Text variant="label" ink={done ? 'muted' : 'text'} style={styles.label}>
            {t(name === 'photo' && isClub ? 'crest' : name)}
          </Text>
          {!done && <Icon name="chevron-forward" ink="muted" />}
        </Touchable>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { marginHorizontal: space.md, paddingBottom: space.sm },
  step: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
});

import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import mark from '../../../assets/images/mark.png';
import { DeviceFullNotice } from '../../components/accounts/DeviceFullNotice';
import { LegalLinks } from '../../components/accounts/LegalLinks';
import { Pitch } from '../../components/accounts/Pitch';
import { SavedAccountList } from '../../components/accounts/SavedAccountList';
import { Button } from '../../components/ui/Button';
import { Column, Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { useAuthTexts } from '../../i18n/auth';
import type { ScreenProps } from '../../navigation/types';
import { switchAccount } from '../../services/session';
import { isFull, useAccounts, type SavedAccount } from '../../store/accounts';
import { centredColumn, palette, space } from '../../theme';

export default function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const t = useAuthTexts();
  const known = useAccounts(({ saved }) => saved.length > 0);
  const full = useAccounts(isFull);
  const resume = ({ userId, expired }: SavedAccount): void =>
    expired ? navigation.navigate('SignIn', { userId }) : switchAccount(userId);

  return (
    <LinearGradient colors={palette.headerGradient} style={styles.fill}>
      <SafeAreaView style={styles.fill}>
        <ScrollView contentContainerStyle={styles.content}>
          <Column gap="xl" style={styles.middle}>
            <Row gap="md">
              <Image source={mark} alt="" accessibilityLabel="" style={styles.mark} />
              <Text variant="display" role="heading">
                Cantera
              </Text>
            </Row>
            {known ? (
              <Column gap="sm">
                <Text variant="heading" role="heading" aria-level={2}>
                  {t('continueAs')}
                </Text>
                <SavedAccountList onChoose={resume} />
              </Column>
            ) : (
              <Pitch />
            )}
          </Column>
          <Column gap="sm">
            {full && <DeviceFullNotice />}
            <Button label={t('signUp')} disabled={full} onPress={() => navigation.navigate('SignUp')} />
            <Button
              variant="secondary"
              label={t(known ? 'otherAccount' : 'signIn')}
              disabled={full}
              onPress={() => navigation.navigate('SignIn')}
            />
            <LegalLinks />
          </Column>
        </ScrollView>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { ...centredColumn, flex: 1 },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingBottom: space.sm },
  middle: { flexGrow: 1, justifyContent: 'center' },
  mark: { width: 64, height: 64 },
});

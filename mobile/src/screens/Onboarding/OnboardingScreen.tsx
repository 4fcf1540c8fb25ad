import type { SignUpAccountType } from '@cantera/domain/catalog/enums';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { LeaveMenu } from '../../components/onboarding/LeaveMenu';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { Column } from '../../components/ui/Layout';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { useMe } from '../../hooks/useMe';
import { useProfileForm, type ProfileFieldName } from '../../hooks/useProfileForm';
import { useOnboardingTexts } from '../../i18n/onboarding';

const FIELDS: Record<'identity' | SignUpAccountType | 'area', ProfileFieldName[]> = {
  identity: ['photoUrl', 'displayName'],
  // The branch comes first, because it decides how the positions read.
  player: ['branch', 'positionCode', 'birthDate', 'categoryCode', 'level', 'available'],
  professional: ['proRole', 'specialty', 'branch', 'available'],
  club: ['displayName', 'categoryCode', 'branch'],
  area: ['region', 'place'],
};

function useAndroidBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return undefined;
    const presses = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => presses.remove();
  }, [onBack]);
}

/** Each step is saved as it is passed. The last sets the region, which is what ends onboarding. */
export default function OnboardingScreen(): ReactElement {
  const t = useOnboardingTexts();
  // A moderator is never onboarded.
  const accountType = useMe().accountType as SignUpAccountType;
  const [index, setIndex] = useState<0 | 1 | 2>(0);

  // All three forms live here, so that going back a step loses nothing.
  const area = useProfileForm(FIELDS.area);
  const sport = useProfileForm(FIELDS[accountType], () => setIndex(2));
  const identity = useProfileForm(FIELDS.identity, ({ displayName }) => {
    if (accountType === 'club') sport.field('displayName').onChange(displayName);
    setIndex(1);
  });
  const steps = [
    { topic: 'identity', form: identity, action: 'next' },
    { topic: accountType, form: sport, action: 'next' },
    { topic: 'area', form: area, action: area.values.place ? 'finish' : 'finishWithoutPlace' },
  ] as const;
  const { topic, form, action } = steps[index];

  const back = index > 0 ? () => setIndex(index === 2 ? 1 : 0) : undefined;
  useAndroidBack(useIsFocused() ? back : undefined);
  const title = t('step', { step: index + 1, steps: steps.length });

  return (
    <Screen
      key={topic}
      scroll
      title={title}
      onBack={back}
      actions={<LeaveMenu />}
      footer={<SubmitButton form={form} label={t(action)} disabled={form.photo.progress !== undefined} />}
    >
      <ProgressBar fraction={(index + 1) / steps.length} label={title} />
      <Column gap="xs">
        <Text variant="display" role="heading" aria-level={2}>
          {t(topic)}
        </Text>
        <Text ink="muted">{t(`${topic}Hint`)}</Text>
      </Column>
      <ProfileFields form={form} names={FIELDS[topic]} />
    </Screen>
  );
}

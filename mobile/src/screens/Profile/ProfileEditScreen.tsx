import type { AccountType } from '@cantera/domain/catalog/enums';
import type { ReactElement } from 'react';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { IdentityNotice } from '../../components/profile/IdentityNotice';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { BelowTheFold } from '../../components/ui/BelowTheFold';
import { Button } from '../../components/ui/Button';
import { Panel } from '../../components/ui/Panel';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useMe } from '../../hooks/useMe';
import { useProfileForm, type ProfileFieldName } from '../../hooks/useProfileForm';
import { useCareerTexts } from '../../i18n/career';
import { useCommonTexts } from '../../i18n/common';
import { useProfileTexts } from '../../i18n/profile';
import type { ScreenProps } from '../../navigation/types';
import { flashMessage } from '../../store/overlays';

const ABOUT_CLUB: ProfileFieldName[] = ['photoUrl', 'displayName', 'bio'];
const ABOUT_PERSON: ProfileFieldName[] = [...ABOUT_CLUB, 'birthDate', 'available', 'relocates'];
const COMPETITION: ProfileFieldName[] = ['categoryCode', 'level', 'branch'];
const AREA: ProfileFieldName[] = ['country', 'region', 'place'];
const SPORT_DATA: Record<AccountType, ProfileFieldName[]> = {
  player: ['sport', 'positionCode', 'secondPositionCode', ...COMPETITION, 'heightCm', 'dominantSide'],
  professional: ['sport', 'proRole', 'specialty', ...COMPETITION],
  club: ['sport', ...COMPETITION],
  moderator: [],
};

export default function ProfileEditScreen({ navigation }: ScreenProps<'ProfileEdit'>): ReactElement {
  const t = useProfileTexts();
  const career = useCareerTexts();
  const common = useCommonTexts();
  const { accountType, verified, pendingIdentity: waiting } = useMe();
  const about = accountType === 'club' ? ABOUT_CLUB : ABOUT_PERSON;
  const form = useProfileForm([...about, ...SPORT_DATA[accountType], ...AREA], ({ pendingIdentity }) => {
    flashMessage({ message: t(pendingIdentity ? 'savedPending' : 'saved') });
    if (!navigation.isFocused()) return;
    if (pendingIdentity?.needsDocument && pendingIdentity.birthDate !== waiting?.birthDate)
      navigation.replace('Verification');
    else navigation.goBack();
  });
  const uploading = form.photo.progress !== undefined;
  useLeaveGuard(form.unsaved || uploading);

  return (
    <Screen
      scroll
      title={t('edit')}
      footer={<SubmitButton form={form} label={common('save')} disabled={uploading} />}
    >
      <IdentityNotice />
      <ProfileFields form={form} names={about} />
      <Button
        variant="secondary"
        icon="trophy-outline"
        label={accountType === 'club' ? career('cabinet') : t('career')}
        onPress={() => navigation.navigate('HistoryEditor')}
      />
      {!verified && (
        <Button
          variant="secondary"
          icon="shield-checkmark-outline"
          label={t('requestVerification')}
          onPress={() => navigation.navigate('Verification')}
        />
      )}
      <BelowTheFold needed={Boolean(form.failure)}>
        <Panel title={t('sportData')}>
          <ProfileFields form={form} names={SPORT_DATA[accountType]} />
        </Panel>
        <Panel title={t('area')}>
          <ProfileFields form={form} names={AREA} />
        </Panel>
      </BelowTheFold>
    </Screen>
  );
}

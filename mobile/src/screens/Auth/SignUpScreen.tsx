import { SignUpInput } from '@cantera/domain/accounts/inputs';
import {
  SIGN_UP_ACCOUNT_TYPES,
  type Country,
  type SignUpAccountType,
  type Sport,
} from '@cantera/domain/catalog/enums';
import type { FieldFaults } from '@cantera/domain/input/check';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { EmailField, PasswordField } from '../../components/accounts/CredentialFields';
import { DeviceFullNotice } from '../../components/accounts/DeviceFullNotice';
import { LegalLinks } from '../../components/accounts/LegalLinks';
import { ChoiceField } from '../../components/form/ChoiceField';
import { SelectField } from '../../components/form/SelectField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/layout/Screen';
import { Column } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { useCatalogOptions } from '../../hooks/useCatalogOptions';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useAuthTexts } from '../../i18n/auth';
import { deviceCountry } from '../../i18n/setup';
import { useSportTexts } from '../../i18n/sport';
import type { ScreenProps } from '../../navigation/types';
import { signUp } from '../../services/session';
import { isFull, useAccounts } from '../../store/accounts';

interface Values extends Pick<SignUpInput, 'email' | 'password' | 'username'> {
  accountType: SignUpAccountType | null;
  country: Country | null;
  sport: Sport | null;
  adult: boolean;
}

const NOT_DECLARED: FieldFaults = {
  adult: {
    es: 'Este tipo de cuenta es solo para mayores de edad.',
    en: 'This type of account is for adults only.',
  },
};

const mustBeAdult = ({ accountType }: Values): boolean => accountType !== 'player';

export default function SignUpScreen({ route }: ScreenProps<'SignUp'>): ReactElement {
  const t = useAuthTexts();
  const sportTexts = useSportTexts();
  const options = useCatalogOptions();
  const full = useAccounts(isFull);
  const password = useRef<TextInput>(null);
  const username = useRef<TextInput>(null);
  const form = useForm<SignUpInput, Values>({
    inputClass: SignUpInput,
    initialValues: {
      accountType: route.params?.accountType === 'club' ? 'club' : 'player',
      country: deviceCountry(),
      sport: null,
      email: '',
      password: '',
      username: '',
      adult: false,
    },
    moreFaults: (_input, values) => (mustBeAdult(values) && !values.adult ? NOT_DECLARED : {}),
    onSubmit: signUp,
  });
  useLeaveGuard(form.unsaved);

  return (
    <Screen scroll title={t('signUp')}>
      {full && <DeviceFullNotice />}
      <ChoiceField
        label={t('accountType')}
        hint={t(`${form.values.accountType ?? 'player'}Hint`)}
        options={SIGN_UP_ACCOUNT_TYPES.map((value) => ({ value, label: sportTexts(value) }))}
        {...form.field('accountType')}
      />
      <ChoiceField label={sportTexts('country')} options={options.countries} {...form.field('country')} />
      <SelectField label={sportTexts('sport')} options={options.sports} {...form.field('sport')} />
      <EmailField {...form.field('email')} onSubmitEditing={() => password.current?.focus()} />
      <PasswordField
        {...form.field('password')}
        ref={password}
        hint={t('passwordHint')}
        autoComplete="new-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => username.current?.focus()}
      />
      <TextField
        {...form.field('username')}
        ref={username}
        label={t('username')}
        hint={t('usernameHint')}
        icon="at"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {mustBeAdult(form.values) && <SwitchField label={t('adult')} {...form.field('adult')} />}
      <SubmitButton form={form} label={t('signUp')} disabled={full} />
      <Column gap="none">
        <Text centered variant="small" ink="muted">
          {t('acceptance')}
        </Text>
        <LegalLinks />
      </Column>
    </Screen>
  );
}

import { Matches } from 'class-validator';
import {
  COUNTRIES,
  SIGN_UP_ACCOUNT_TYPES,
  SPORTS,
  type Country,
  type SignUpAccountType,
  type Sport,
} from '../catalog/enums';
import { allOf, Email, OneOf, saying, Text } from '../input/fields';
import { USERNAME_PATTERN } from './username';

const PASSWORD_MAX = 128;

export const NewPassword = (): PropertyDecorator => Text({ min: 8, max: PASSWORD_MAX, tidy: 'none' });
const CurrentPassword = (): PropertyDecorator => Text({ max: PASSWORD_MAX, tidy: 'none' });

const Username = (): PropertyDecorator =>
  allOf(
    Text({ min: 3, max: 30, tidy: 'lowerCase' }),
    Matches(
      USERNAME_PATTERN,
      saying({
        es: 'Usa solo letras sin acentos, números y guion bajo (_).',
        en: 'Use only unaccented letters, digits and underscores (_).',
      }),
    ),
  );

export class NewAccountInput {
  @Email() email!: string;
  @NewPassword() password!: string;
  @Username() username!: string;
}

export class SignUpInput extends NewAccountInput {
  @OneOf(SIGN_UP_ACCOUNT_TYPES) accountType!: SignUpAccountType;
  @OneOf(COUNTRIES) country!: Country;
  @OneOf(SPORTS) sport!: Sport;
}

export class SignInInput {
  @Email() email!: string;
  @CurrentPassword() password!: string;
}

export class RefreshTokenInput {
  @Text({ max: 200 }) refreshToken!: string;
}

export class PasswordChange {
  @CurrentPassword() currentPassword!: string;
  @NewPassword() newPassword!: string;
}

export class PasswordInput {
  @CurrentPassword() password!: string;
}

export class RecoveryInput {
  @Email() email!: string;
  @Text({ max: 100 }) code!: string;
  @NewPassword() password!: string;
}

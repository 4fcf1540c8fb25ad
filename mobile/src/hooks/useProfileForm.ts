import type { Country } from '@cantera/domain/catalog/enums';
import { pointOf, type Point } from '@cantera/domain/geography/distance';
import { checkInput, type FieldFaults } from '@cantera/domain/input/check';
import { NOT_AN_OPTION } from '@cantera/domain/input/fields';
import { profileChangeFaults } from '@cantera/domain/profiles/change-rules';
import { ProfileChanges } from '@cantera/domain/profiles/inputs';
import type { OwnProfile } from '@cantera/domain/profiles/replies';
import { useProfileTexts } from '../i18n/profile';
import { useSportTexts } from '../i18n/sport';
import { changedFields } from '../utils/changed-fields';
import { deviceDate } from '../utils/plain-date';
import { useAbout } from './useAbout';
import { useDependentFields } from './useDependentFields';
import { useForm, type Form } from './useForm';
import { useChangeProfile, useMe } from './useMe';
import { usePhotoUpload, type PhotoUpload } from './usePhotoUpload';
import { useSportDependencies } from './useSportDependencies';

type Choice =
  | 'sport'
  | 'country'
  | 'region'
  | 'positionCode'
  | 'secondPositionCode'
  | 'proRole'
  | 'categoryCode'
  | 'level'
  | 'branch';
type Typed = 'displayName' | 'bio' | 'birthDate' | 'specialty' | 'heightCm';

type Draft = { [Name in Choice | 'dominantSide' | 'photoUrl']: OwnProfile[Name] | null } & Record<
  Typed,
  string
> & {
    available: boolean;
    relocates: boolean;
    place: Point | null;
  };

export type ProfileFieldName = keyof Draft;

export interface ProfileForm extends Form<Partial<Draft>> {
  photo: PhotoUpload;
  isOptional: (name: ProfileFieldName) => boolean;
}

function draftOf(me: OwnProfile): Draft {
  return {
    ...me,
    // A new account goes by its username until it gives a name.
    displayName: !me.onboarded && me.displayName === me.username ? '' : me.displayName,
    bio: me.bio ?? '',
    birthDate: me.birthDate ?? '',
    specialty: me.specialty ?? '',
    heightCm: me.heightCm?.toString() ?? '',
    place: pointOf(me),
  };
}

/** Beyond those that the request's own rules never let be blank. */
function requiredOf({ accountType, birthDate, onboarded }: OwnProfile): ProfileFieldName[] {
  const player = accountType === 'player';
  return [
    ...(player || birthDate ? (['birthDate'] as const) : []),
    ...(player && !onboarded ? (['positionCode'] as const) : []),
  ];
}

const requestOf = ({ place, ...values }: Partial<Draft>): ProfileChanges =>
  checkInput(ProfileChanges, { ...values, ...(place !== undefined && (place ?? { lat: null, lng: null })) })
    .input;

/** The server clears what depends on a new sport or country, unless it comes along. */
const COMPANIONS = {
  sport: ['positionCode', 'secondPositionCode', 'categoryCode'],
  country: ['categoryCode', 'region', 'lat', 'lng'],
  lat: ['lng'],
  lng: ['lat'],
} satisfies Record<string, (keyof ProfileChanges)[]>;

/** A form over some of the profile's fields, which it saves together. Draw it with `ProfileFields`. */
export function useProfileForm(names: ProfileFieldName[], onSaved?: (me: OwnProfile) => void): ProfileForm {
  const t = useProfileTexts();
  const terms = useSportTexts();
  const me = useMe();
  const changeProfile = useChangeProfile();
  const minPlayerAge = useAbout().data?.minPlayerAge;
  const draft = draftOf(me);
  const required = requiredOf(me);

  const faultsOf = (changes: ProfileChanges, { positionCode }: Partial<Draft>): FieldFaults => ({
    // Until the age limits have loaded, the server alone applies these rules.
    ...(minPlayerAge && profileChangeFaults(me, changes, deviceDate(), minPlayerAge)),
    ...(positionCode === null && required.includes('positionCode') && { positionCode: NOT_AN_OPTION }),
  });
  const save = async (_input: ProfileChanges, values: Partial<Draft>): Promise<void> => {
    const saved = await changeProfile(changedFields(requestOf(form.saved), requestOf(values), COMPANIONS));
    onSaved?.(saved);
  };
  const isLeftOut = (name: ProfileFieldName): boolean => name === 'birthDate' && !required.includes(name);

  const form = useForm<ProfileChanges, Partial<Draft>>({
    inputClass: ProfileChanges,
    initialValues: Object.fromEntries(
      names.flatMap((name) => (isLeftOut(name) ? [] : [[name, draft[name]]])),
    ),
    moreFaults: faultsOf,
    onSubmit: save,
  });
  const countryOf = (values: Partial<Draft>): Country => values.country ?? me.country;
  const ofSport = useSportDependencies((values: Partial<Draft>) => ({
    sport: values.sport ?? me.sport,
    country: countryOf(values),
    role: me.accountType === 'player' ? 'player' : values.proRole,
  }));
  const dependent = useDependentFields(form, {
    ...ofSport,
    secondPositionCode: {
      label: t('secondPosition'),
      fits: ({ secondPositionCode: positionCode }, now) =>
        positionCode !== now.positionCode && ofSport.positionCode.fits({ positionCode }, now),
    },
    region: { label: terms('region'), fits: (before, now) => countryOf(before) === countryOf(now) },
    place: { label: t('place'), fits: (before, now) => countryOf(before) === countryOf(now) },
  });
  const photo = usePhotoUpload(form.field('photoUrl').onChange);
  return { ...dependent, photo, isOptional: (name) => !required.includes(name) };
}

import { pointOf, type Point } from '@cantera/domain/geography/distance';
import type { FieldFaults } from '@cantera/domain/input/check';
import { NOT_AN_OPTION } from '@cantera/domain/input/fields';
import { profileChangeFaults } from '@cantera/domain/profiles/change-rules';
import { ProfileChanges } from '@cantera/domain/profiles/inputs';
import type { OwnProfile } from '@cantera/domain/profiles/replies';
import { deviceDate } from '../utils/plain-date';
import { useAbout } from './useAbout';
import { useForm, type Form } from './useForm';
import { useChangeProfile, useMe } from './useMe';
import { usePhotoUpload, type PhotoUpload } from './usePhotoUpload';

type Choice =
  'sport' | 'country' | 'region' | 'positionCode' | 'proRole' | 'categoryCode' | 'level' | 'branch';
type Typed = 'displayName' | 'bio' | 'birthDate' | 'specialty' | 'heightCm';

type Draft = { [Name in Choice | 'dominantSide' | 'photoUrl']: OwnProfile[Name] | null } & Record<
  Typed,
  string
> & {
    available: boolean;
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

/** A form over some of the profile's fields, which it saves together. Draw it with `ProfileFields`. */
export function useProfileForm(names: ProfileFieldName[], onSaved?: (me: OwnProfile) => void): ProfileForm {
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
  const save = async (input: ProfileChanges, { place }: Partial<Draft>): Promise<void> => {
    const saved = await changeProfile({
      ...input,
      ...(place !== undefined && (place ?? { lat: null, lng: null })),
      // Sending the old one again would take back a change that is waiting for a moderator.
      ...(input.displayName === me.displayName && { displayName: undefined }),
      ...(input.birthDate === me.birthDate && { birthDate: undefined }),
    });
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
  const photo = usePhotoUpload(form.field('photoUrl').onChange);
  return { ...form, photo, isOptional: (name) => !required.includes(name) };
}

import { DOMINANT_SIDES, PRO_ROLES } from '@cantera/domain/catalog/enums';
import { branchOf } from '@cantera/domain/catalog/sports';
import { ADULT_AGE } from '@cantera/domain/profiles/age';
import { Fragment, type ReactElement } from 'react';
import { useCatalogOptions } from '../../hooks/useCatalogOptions';
import type { FieldBinding } from '../../hooks/useForm';
import { useMe } from '../../hooks/useMe';
import type { ProfileFieldName, ProfileForm } from '../../hooks/useProfileForm';
import { useProfileTexts } from '../../i18n/profile';
import { useSportTexts } from '../../i18n/sport';
import { ChoiceField } from '../form/ChoiceField';
import { DateField } from '../form/DateField';
import { SelectField } from '../form/SelectField';
import { SpecialtyField } from '../form/SpecialtyField';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';
import { PhotoField } from './PhotoField';
import { PlaceField } from './PlaceField';

const BRANCH_HINTS = {
  player: 'branchOfPlayer',
  professional: 'branchOfProfessional',
  club: 'branchOfClub',
  moderator: 'branchOfClub',
} as const;

/** The named fields of a profile form, in the order given. */
export function ProfileFields({
  form,
  names,
}: {
  form: ProfileForm;
  names: ProfileFieldName[];
}): ReactElement {
  const t = useProfileTexts();
  const terms = useSportTexts();
  const options = useCatalogOptions();
  const me = useMe();
  const { values, field, isOptional } = form;
  const sport = values.sport ?? me.sport;
  const country = values.country ?? me.country;
  const positions = options.positions(sport, branchOf({ ...me, ...values }));
  const isClub = me.accountType === 'club';

  const text = (name: 'displayName' | 'bio' | 'birthDate' | 'heightCm'): FieldBinding<string> => ({
    ...field(name),
    value: values[name] ?? '',
  });

  const fields: Record<ProfileFieldName, ReactElement> = {
    photoUrl: <PhotoField form={form} />,
    displayName: (
      <TextField
        label={t(isClub ? 'clubName' : 'name')}
        autoCapitalize="words"
        autoComplete={isClub ? 'off' : 'name'}
        {...text('displayName')}
      />
    ),
    bio: <TextField optional multiline label={t('bio')} {...text('bio')} />,
    birthDate: (
      <DateField
        label={t('birthDate')}
        hint={t('birthDateHint')}
        optional={isOptional('birthDate')}
        startAt={`${new Date().getFullYear() - ADULT_AGE}-01-01`}
        {...text('birthDate')}
        onChange={(date) => field('birthDate').onChange(!date && isOptional('birthDate') ? undefined : date)}
      />
    ),
    available: (
      <SwitchField
        label={terms('available')}
        hint={t('availableHint')}
        {...field('available')}
        value={values.available ?? false}
      />
    ),
    relocates: (
      <SwitchField
        label={t('relocates')}
        hint={t('relocatesHint')}
        {...field('relocates')}
        value={values.relocates ?? false}
      />
    ),
    sport: (
      <SelectField
        label={terms('sport')}
        hint={t('sportHint')}
        options={options.sports}
        {...field('sport')}
      />
    ),
    positionCode: (
      <ChoiceField
        label={terms('position')}
        optional={isOptional('positionCode')}
        options={positions}
        {...field('positionCode')}
      />
    ),
    secondPositionCode: (
      <SelectField
        optional
        label={t('secondPosition')}
        options={positions.filter(({ value }) => value !== values.positionCode)}
        {...field('secondPositionCode')}
      />
    ),
    proRole: <ChoiceField label={terms('role')} options={options.roles(PRO_ROLES)} {...field('proRole')} />,
    specialty: (
      <SpecialtyField optional label={terms('specialty')} role={values.proRole} {...field('specialty')} />
    ),
    categoryCode: (
      <SelectField
        optional
        label={terms('category')}
        options={options.categories(sport, country)}
        {...field('categoryCode')}
      />
    ),
    level: <ChoiceField optional label={terms('level')} options={options.levels} {...field('level')} />,
    branch: (
      <ChoiceField
        optional
        label={terms('branch')}
        hint={t(BRANCH_HINTS[me.accountType])}
        options={options.branches}
        {...field('branch')}
      />
    ),
    heightCm: <TextField optional label={t('heightCm')} inputMode="numeric" {...text('heightCm')} />,
    dominantSide: (
      <ChoiceField
        optional
        label={t('dominantSide')}
        options={DOMINANT_SIDES.map((value) => ({ value, label: terms(value) }))}
        {...field('dominantSide')}
      />
    ),
    country: <ChoiceField label={terms('country')} options={options.countries} {...field('country')} />,
    region: <SelectField label={terms('region')} options={options.regions(country)} {...field('region')} />,
    place: (
      <PlaceField
        region={values.region}
        withMap={me.onboarded}
        value={values.place ?? null}
        onChange={field('place').onChange}
      />
    ),
  };
  return (
    <>
      {names.map((name) => (
        <Fragment key={name}>{fields[name]}</Fragment>
      ))}
    </>
  );
}

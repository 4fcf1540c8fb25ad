import { TARGET_ROLES } from '@cantera/domain/catalog/enums';
import { regionOf } from '@cantera/domain/catalog/regions';
import { pointOf } from '@cantera/domain/geography/distance';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCatalogOptions } from '../../hooks/useCatalogOptions';
import type { Form } from '../../hooks/useForm';
import type { OfferValues } from '../../hooks/useOfferEditor';
import { useOfferEditorTexts } from '../../i18n/offer-editor';
import { useOfferTexts } from '../../i18n/offers';
import { useSportTexts } from '../../i18n/sport';
import { ChoiceField } from '../form/ChoiceField';
import { DateField } from '../form/DateField';
import { Field } from '../form/Field';
import { SelectField } from '../form/SelectField';
import { SpecialtyField } from '../form/SpecialtyField';
import { TextField } from '../form/TextField';
import { ElsewhereNotice } from '../map/ElsewhereNotice';
import { hasMap } from '../map/has-map';
import { PlacePicker } from '../map/PlacePicker';
import { Column, Row } from '../ui/Layout';
import { Panel } from '../ui/Panel';

interface Props {
  form: Form<OfferValues>;
}

export function OfferTextFields({ form }: Props): ReactElement {
  const t = useOfferEditorTexts();
  const names = useOfferTexts();
  return (
    <Panel title={t('aboutSection')}>
      <TextField optional label={t('title')} placeholder={t('titleExample')} {...form.field('title')} />
      <TextField multiline label={names('description')} {...form.field('description')} />
      <TextField optional multiline label={names('requirements')} {...form.field('requirements')} />
      <TextField optional label={names('terms')} hint={t('termsHint')} {...form.field('terms')} />
    </Panel>
  );
}

export function OfferCriteriaFields({ form }: Props): ReactElement {
  const t = useOfferEditorTexts();
  const names = useSportTexts();
  const options = useCatalogOptions();
  const { sport, targetRole, region } = form.values;
  return (
    <Panel title={t('whoSection')}>
      <SelectField
        label={names('sport')}
        options={options.sports}
        value={sport}
        onChange={(next) => next && form.change({ sport: next })}
      />
      <SelectField
        label={names('role')}
        options={options.roles(TARGET_ROLES)}
        value={targetRole}
        onChange={(next) => next && form.change({ targetRole: next })}
      />
      {targetRole === 'player' ? (
        <SelectField
          optional
          label={names('position')}
          options={options.positions(sport, form.values.branch)}
          {...form.field('positionCode')}
        />
      ) : (
        <SpecialtyField optional label={names('specialty')} role={targetRole} {...form.field('specialty')} />
      )}
      <SelectField
        optional
        label={names('category')}
        options={options.categories(sport, regionOf(region).country)}
        {...form.field('categoryCode')}
      />
      <ChoiceField optional label={names('level')} options={options.levels} {...form.field('level')} />
      <ChoiceField optional label={names('branch')} options={options.branches} {...form.field('branch')} />
      <Row style={styles.ages}>
        {(['ageMin', 'ageMax'] as const).map((name) => (
          <Column key={name} grow>
            <TextField optional inputMode="numeric" label={t(name)} {...form.field(name)} />
          </Column>
        ))}
      </Row>
    </Panel>
  );
}

export function OfferPlaceFields({ form }: Props): ReactElement {
  const t = useOfferEditorTexts();
  const names = useSportTexts();
  const offerText = useOfferTexts();
  const options = useCatalogOptions();
  const { region } = form.values;
  const pin = pointOf(form.values);
  const { error } = form.field('lat');
  return (
    <Panel title={t('whereSection')}>
      <SelectField
        label={names('region')}
        options={options.regions(regionOf(region).country)}
        value={region}
        onChange={(next) => next && form.change({ region: next })}
      />
      <TextField optional label={t('ground')} hint={t('groundHint')} {...form.field('place')} />
      <Field
        label={offerText('place')}
        hint={hasMap() ? t('placeHint') : undefined}
        error={error && (pin ? error : t('placeMissing'))}
      >
        <PlacePicker region={region} value={pin} onChange={({ lat, lng }) => form.change({ lat, lng })} />
        {pin && !error && <ElsewhereNotice point={pin} region={region} />}
      </Field>
      <DateField label={t('closesAt')} hint={t('closesAtHint')} {...form.field('closesAt')} />
    </Panel>
  );
}

const styles = StyleSheet.create({ ages: { alignItems: 'flex-start' } });

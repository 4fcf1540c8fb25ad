import { PRO_ROLES } from '@cantera/domain/catalog/enums';
import { SPELL_TYPES, TROPHY_RESULTS } from '@cantera/domain/history/enums';
import type { HistoryEntry } from '@cantera/domain/history/replies';
import { isSpellAtClubOf } from '@cantera/domain/history/won-with';
import { useState, type ReactElement } from 'react';
import { useCatalogOptions } from '../../hooks/useCatalogOptions';
import type { EntryForm } from '../../hooks/useEntryForm';
import { useEntryWording } from '../../hooks/useEntryWording';
import { useHistoryCategories } from '../../hooks/useHistoryCategories';
import { useMe } from '../../hooks/useMe';
import { useCareerTexts } from '../../i18n/career';
import { useEntryTexts } from '../../i18n/history-entry';
import { ChoiceField } from '../form/ChoiceField';
import { SelectField } from '../form/SelectField';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';
import { ClubField } from './ClubField';
import { SeasonBox } from './SeasonBox';
import { SpellSeasons } from './SpellSeasons';

interface Props {
  form: EntryForm;
  /** Those that a trophy can be tied to. */
  spells?: HistoryEntry[];
  autoFocus?: boolean;
}

function SpellFields({ form, autoFocus }: Props): ReactElement {
  const t = useEntryTexts();
  const career = useCareerTexts();
  const options = useCatalogOptions();
  const { club, name, sport } = form.values;
  return (
    <>
      <ClubField
        label={t('club')}
        placeholder={t('clubExample')}
        autoFocus={autoFocus}
        {...form.field('name')}
        error={form.field('name').error ?? form.field('clubId').error}
        linked={club}
        onLink={(linked) =>
          form.change({ club: linked, clubId: linked?.id ?? null, name: linked?.displayName ?? name })
        }
      />
      <SpellSeasons form={form} />
      <ChoiceField
        label={t('spellType')}
        options={SPELL_TYPES.map((value) => ({ value, label: career(value) }))}
        {...form.field('spellType')}
      />
      <SelectField
        optional
        label={t('role')}
        options={[...options.positions(sport), ...options.roles(PRO_ROLES)]}
        {...form.field('role')}
      />
    </>
  );
}

function TrophyFields({ form, spells = [], autoFocus }: Props): ReactElement {
  const t = useEntryTexts();
  const career = useCareerTexts();
  const wording = useEntryWording();
  const isClub = useMe().accountType === 'club';
  const [search, setSearch] = useState('');
  const tieTo = (spellId: string | null): void => {
    const spell = spells.find(({ id }) => id === spellId);
    const movesClub = spell && !isSpellAtClubOf(spell, form.values);
    form.change({ spellId, ...(movesClub && { club: spell.club, clubId: spell.club?.id ?? null }) });
  };
  return (
    <>
      <TextField
        label={t('trophy')}
        placeholder={t('trophyExample')}
        autoFocus={autoFocus}
        {...form.field('name')}
      />
      <SeasonBox label={t('season')} like={form.values.season} {...form.field('season')} />
      <ChoiceField
        label={t('result')}
        options={TROPHY_RESULTS.map((value) => ({ value, label: career(value) }))}
        {...form.field('result')}
      />
      {spells.length > 0 && (
        <SelectField
          optional
          label={t('spell')}
          options={spells.map((spell) => ({
            value: spell.id,
            label: spell.name,
            hint: wording.seasons(spell),
          }))}
          {...form.field('spellId')}
          onChange={tieTo}
        />
      )}
      {!isClub && (
        <ClubField
          optional
          label={t('linkedClub')}
          placeholder={t('searchClub')}
          value={search}
          onChange={setSearch}
          error={form.field('clubId').error}
          linked={form.values.club}
          onLink={(club) => form.change({ club, clubId: club?.id ?? null })}
        />
      )}
    </>
  );
}

function QualificationFields({ form, autoFocus }: Props): ReactElement {
  const t = useEntryTexts();
  return (
    <>
      <TextField
        label={t('qualification')}
        placeholder={t('qualificationExample')}
        autoFocus={autoFocus}
        {...form.field('name')}
      />
      <TextField label={t('year')} inputMode="numeric" selectTextOnFocus {...form.field('season')} />
      <TextField
        optional
        multiline
        label={t('note')}
        placeholder={t('issuerExample')}
        {...form.field('note')}
      />
    </>
  );
}

/** Every field of an entry, the ones that most entries need first. */
export function EntryFields(props: Props): ReactElement {
  const { form } = props;
  const t = useEntryTexts();
  const { kind, sport } = form.values;
  const categories = useHistoryCategories(sport);
  if (kind === 'qualification') return <QualificationFields {...props} />;
  return (
    <>
      {kind === 'club' ? <SpellFields {...props} /> : <TrophyFields {...props} />}
      <SelectField optional label={t('category')} options={categories} {...form.field('categoryCode')} />
      <SwitchField label={t('federated')} hint={t('federatedHint')} {...form.field('federated')} />
      <TextField optional multiline label={t('note')} {...form.field('note')} />
    </>
  );
}

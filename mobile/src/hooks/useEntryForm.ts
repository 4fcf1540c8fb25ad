import { factsOf } from '@cantera/domain/history/changes';
import { readEntry, type EntryReading } from '@cantera/domain/history/entry-rules';
import { EntryInput } from '@cantera/domain/history/inputs';
import type { EntryFacts, LinkedClub } from '@cantera/domain/history/replies';
import { readSeasons } from '@cantera/domain/history/season-reader';
import { halfOf, spanOf } from '@cantera/domain/history/seasons';
import { useForm, type Form } from './useForm';
import { useEntryOwner } from './useHistory';

/** An entry while it is typed. */
export interface EntryValues extends Omit<EntryFacts, 'endSeason' | 'note'> {
  endSeason: string;
  note: string;
  club: LinkedClub | null;
  /** Until the owner says whether a new spell goes on, it does unless its season is past. */
  currentBySeason?: boolean;
}

export interface EntryForm extends Form<EntryValues> {
  /** The values with a whole spell, typed as the first season, spread over start and end. */
  spread: EntryValues;
  /** What would be saved now. */
  reading: EntryReading;
}

export const valuesOf = (entry: EntryFacts & { club?: LinkedClub | null }): EntryValues => ({
  ...factsOf(entry),
  endSeason: entry.endSeason ?? '',
  note: entry.note ?? '',
  club: entry.club ?? null,
});

export function useEntryForm(
  initialValues: EntryValues,
  onSubmit: (facts: EntryFacts) => Promise<unknown>,
): EntryForm {
  const owner = useEntryOwner();

  function spread(values: EntryValues): EntryValues {
    if (values.kind !== 'club') return { ...values, endSeason: '', current: false };
    const typed = readSeasons(values.season, owner.today);
    if (!typed.fault && (typed.endSeason || typed.current))
      return { ...values, season: typed.season, endSeason: typed.endSeason ?? '', current: typed.current };
    if (!values.currentBySeason) return values;
    const goesOn = !typed.fault && !values.endSeason && spanOf(typed.season).to >= halfOf(owner.today);
    return { ...values, current: goesOn };
  }

  function read(values: EntryValues): EntryReading {
    const { name, endSeason, note, ...rest } = spread(values);
    return readEntry(
      { ...rest, name: name.trim(), endSeason: endSeason.trim() || null, note: note.trim() || null },
      owner,
    );
  }

  const form = useForm({
    inputClass: EntryInput,
    initialValues,
    moreFaults: (_, values) => read(values).faults,
    onSubmit: (_, values) => onSubmit(read(values).facts),
  });
  return { ...form, spread: spread(form.values), reading: read(form.values) };
}

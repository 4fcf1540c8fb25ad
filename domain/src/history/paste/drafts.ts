import { NAME_MAX } from '../../profiles/limits';
import { readEntry } from '../entry-rules';
import { ENTRY_NOTE_MAX } from '../limits';
import type { EntryFacts } from '../replies';
import { SEASON_FAULTS } from '../season-faults';
import { isSpellAsPlayer } from '../stat-rules';
import { DOUBTS, type Doubt } from './doubts';
import { datingsOf, type Dating } from './meaning/dating';
import { meaningOf } from './meaning/meaning';
import { isDamaged } from './meaning/name-doubts';
import { ANY_SPELL, statsOf } from './meaning/stats';
import type { PastedEntry } from './replies';
import type { Fields, Line, Meaning, PasteOwner, Setting, Statement } from './statement';
import { clip } from './text';
import { jobNamed } from './words/marks';

/** An entry as it was read, checked by the same rules as a typed one. */
export interface Draft {
  line: Line;
  statement: Statement;
  entry: PastedEntry;
  doubt?: Doubt;
  /** Its figures went to another row's spell. */
  joined?: boolean;
}

const storable = (text: string, max: number): string =>
  clip(text, max)
    .replace(/[\0\p{Cs}]/gu, '')
    .trim();

function entryOf(
  meaning: Meaning,
  dating: Dating,
  given: Fields,
  owner: PasteOwner,
): { entry: PastedEntry; fault?: Doubt } {
  const { kind, name = '', wonWith, notes } = meaning;
  const note = notes.some(Boolean) ? [...new Set(notes.filter(Boolean))].join(' · ') : '';
  const { facts, faults } = readEntry(
    {
      // Figures on their own have only a season to check, as a qualification has.
      kind: kind === 'stats' ? 'qualification' : kind,
      name: storable(name, NAME_MAX),
      note: storable(note, ENTRY_NOTE_MAX) || null,
      season: dating.season,
      endSeason: dating.endSeason,
      current: dating.current || given.current,
      categoryCode: meaning.categoryCode,
      spellType: meaning.spellType,
      role: meaning.role,
      result: meaning.result,
      federated: given.federated,
      sport: given.sport,
      clubId: given.clubId,
    },
    owner,
  );
  const entry: PastedEntry = facts;
  if (kind === 'stats') Object.assign(entry, { kind, name: entry.name || entry.season });
  if (kind === 'trophy' && wonWith) entry.wonWith = storable(wonWith, NAME_MAX) || undefined;
  if (dating.unknownEnd) faults.endSeason ??= SEASON_FAULTS.unknownEnd;
  if (!entry.name) return { entry, fault: DOUBTS.noName };
  if (isDamaged(name)) return { entry, fault: DOUBTS.damaged };
  const isCut = clip(name, NAME_MAX) !== name || clip(note, ENTRY_NOTE_MAX) !== note;
  return { entry, fault: faultOf(faults) ?? (isCut ? DOUBTS.tooLong : undefined) };
}

function faultOf(faults: ReturnType<typeof readEntry>['faults']): Doubt | undefined {
  for (const [field, cause] of Object.entries(faults))
    return { field: field as Doubt['field'], cause, needsMending: true };
  return undefined;
}

/** A row of one season gives that season's stats, and a longer spell its total. Staff have no player's figures. */
function takeStats(
  entry: PastedEntry,
  { figures, words }: Statement,
  isDated: boolean,
  { line: { section }, owner: { today } }: Setting,
): Doubt | undefined {
  const { kind, sport, season, endSeason, current } = entry;
  const isStaff = words.role ? jobNamed(words.role) === 'staff' : section.job !== undefined;
  const asPlayer = kind === 'club' && !isStaff && isSpellAsPlayer(entry as EntryFacts, 'player');
  if (!asPlayer && kind !== 'stats') return undefined;
  const isTotal = !isDated || endSeason || current;
  const { line, doubt } = statsOf(figures, isTotal ? null : season, {
    sport,
    spell: isDated ? entry : ANY_SPELL,
    today,
  });
  if (line) entry.stats = [line];
  return doubt;
}

/** One draft for each season of a statement. */
export function draftsOf(statement: Statement, setting: Setting): Draft[] {
  const meaning = meaningOf(statement, setting);
  const datings = datingsOf(statement, meaning, setting.owner.today);
  return datings.map((dating) => {
    const { entry, fault } = entryOf(meaning, dating, statement.fields, setting.owner);
    const hasFigures = statement.figures.length > 0 && datings.length === 1;
    const statsDoubt = hasFigures ? takeStats(entry, statement, !fault, setting) : undefined;
    const doubt = meaning.doubt?.needsMending
      ? meaning.doubt
      : (fault ?? meaning.doubt ?? dating.doubt ?? statsDoubt);
    return { line: setting.line, statement, entry, doubt };
  });
}

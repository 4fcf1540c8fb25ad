import type { PlainDate } from '../../common/replies';
import { NAME_MAX } from '../../profiles/limits';
import { readEntry } from '../entry-rules';
import { ENTRY_NOTE_MAX } from '../limits';
import { SEASON_FAULTS } from '../season-faults';
import { isSpellAsPlayer } from '../stat-rules';
import { datingsOf, type Dating } from './dating';
import { DOUBTS, type Doubt } from './doubts';
import { meaningOf, type Meaning, type Setting } from './meaning';
import { isDamaged } from './name-doubts';
import type { PastedEntry } from './replies';
import { ANY_SPELL, statsOf } from './stats';
import type { Line, Statement } from './statement';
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
  { owner }: Setting,
): { entry: PastedEntry; fault?: Doubt } {
  const { kind = 'club', name = '', wonWith, ...fields } = meaning.fields;
  const note = meaning.notes.length > 0 ? [...new Set(meaning.notes.filter(Boolean))].join(' · ') : '';
  const { facts, faults } = readEntry(
    {
      ...fields,
      kind: kind === 'stats' ? 'qualification' : kind,
      name: storable(name, NAME_MAX),
      note: storable(note, ENTRY_NOTE_MAX) || null,
      season: dating.season,
      endSeason: dating.endSeason,
      current: dating.current || fields.current,
    },
    owner,
  );
  const entry: PastedEntry = { ...facts, kind };
  if (kind === 'trophy' && wonWith) entry.wonWith = storable(wonWith, NAME_MAX) || undefined;
  if (dating.unknownEnd) faults.endSeason ??= SEASON_FAULTS.unknownEnd;
  if (kind === 'stats')
    return { entry: { ...entry, name: entry.name || entry.season }, fault: faultOf(faults) };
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
  today: PlainDate,
): Doubt | undefined {
  const { kind, sport, season, endSeason, current } = entry;
  const isStaff = words.role ? jobNamed(words.role) === 'staff' : false;
  const asPlayer = kind === 'club' && !isStaff && isSpellAsPlayer({ ...entry, kind }, 'player');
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
    const { entry, fault } = entryOf(meaning, dating, setting);
    const hasFigures = statement.figures.length > 0 && datings.length === 1;
    const statsDoubt = hasFigures ? takeStats(entry, statement, !fault, setting.owner.today) : undefined;
    const read = entry.kind === 'club' || meaning.doubt !== DOUBTS.listOrRange ? meaning.doubt : undefined;
    const doubt = read?.needsMending ? read : (fault ?? read ?? dating.doubt ?? statsDoubt);
    return { line: setting.line, statement, entry, doubt };
  });
}

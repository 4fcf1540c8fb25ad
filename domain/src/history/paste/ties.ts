import type { PlainDate } from '../../common/replies';
import { catalogOf } from '../../catalog/sports';
import { contains, formOf, overlaps, spanOfRange, type Span } from '../seasons';
import { addsUp, readStatLine } from '../stat-rules';
import { DOUBTS } from './doubts';
import type { Draft } from './drafts';
import type { PastedEntry, PastedStats } from './replies';
import { ANY_SPELL, statsOf } from './meaning/stats';
import { ClubNames } from './words/club-names';

interface Spell {
  draft: Draft;
  span: Span;
}

const isDated = ({ doubt }: Draft): boolean => !doubt?.needsMending;

/** How far to look among spells of one name, so that a paste of nothing else stays cheap. */
const NAMESAKES_MAX = 40;

/** The spells of a paste, by name and by an export's number. */
class Spells {
  private readonly names = new ClubNames<Spell>();
  private readonly numbers = new Map<string, Draft>();

  add(draft: Draft): void {
    const { entry, statement, line } = draft;
    if (statement.spellNumber) this.numbers.set(`${line.table} ${statement.spellNumber}`, draft);
    this.names.add(entry.name, { draft, span: isDated(draft) ? spanOfRange(entry) : { from: 0, to: -1 } });
  }

  named(name: string): Spell[] {
    return this.names.find(name).slice(0, NAMESAKES_MAX);
  }

  /** The number holds only while the row still names that spell. */
  numbered({ statement, line }: Draft, name = ''): Draft | undefined {
    const spell = this.numbers.get(`${line.table} ${statement.spellNumber}`);
    return spell?.entry.name === name ? spell : undefined;
  }
}

/** Undefined where they hold an average, or would pass a limit. */
function sumOf(lines: PastedStats[], spell: PastedEntry, today: PlainDate): PastedStats | undefined {
  const sums = new Map<string, number>();
  for (const { metricCode, value } of lines.flatMap(({ values }) => values))
    sums.set(metricCode, (sums.get(metricCode) ?? 0) + value);
  if (catalogOf(spell.sport).metrics.some((metric) => sums.has(metric.code) && !addsUp(metric)))
    return undefined;
  const values = [...sums].map(([metricCode, value]) => ({ metricCode, value }));
  const { line, faults } = readStatLine(
    { season: lines[0]?.season, values },
    { sport: spell.sport, spell, today },
  );
  return Object.keys(faults).length === 0 ? line : undefined;
}

const fallsShortOf = (later: PastedStats, earlier: PastedStats): boolean =>
  later.values.some(({ metricCode, value }) =>
    earlier.values.some((other) => other.metricCode === metricCode && other.value > value),
  );

/** Two rows of one season in one table are two competitions. From two tables, the later should be the fuller count. */
function addStats(spell: Draft, from: Draft, line: PastedStats, today: PlainDate): boolean {
  const { entry } = spell;
  const stats = entry.stats ?? [];
  const same = stats.find(({ season }) => season === line.season);
  const isSameTable = same && from.line.table === spell.line.table;
  if (isSameTable && from.line.text === spell.line.text) return false;
  const sum = isSameTable ? sumOf([same, line], entry, today) : line;
  if (!sum || (same && fallsShortOf(sum, same))) spell.doubt ??= DOUBTS.figures;

  // What a one-season spell gave under another kind of season is its total, and must not count twice.
  const [own] = entry.endSeason || entry.current ? [] : stats;
  if (own?.season && line.season && formOf(own.season) !== formOf(line.season)) own.season = null;
  if (sum) entry.stats = [...stats.filter((other) => other !== same), sum];
  return true;
}

/** A season's row of figures belongs to a spell at that club which the paste has already. */
function holderOf(draft: Draft, spells: Spells, listsSeasons: boolean): Draft | undefined {
  const { entry, line } = draft;
  if (entry.endSeason || entry.current || draft.doubt || !entry.stats || draft.statement.fields.name)
    return undefined;
  const span = spanOfRange(entry);
  const fitting = spells.named(entry.name).filter(({ draft: spell, span: held }) => {
    if (spell.doubt || (entry.spellType === 'loan' && spell.entry.spellType !== 'loan')) return false;
    if (spell.line.table !== line.table) return listsSeasons && overlaps(held, span);
    return (
      contains(span, held) &&
      contains(held, span) &&
      spell.entry.spellType === entry.spellType &&
      (!entry.categoryCode || entry.categoryCode === spell.entry.categoryCode)
    );
  });
  return (fitting.find((spell) => contains(spell.span, span)) ?? fitting[0])?.draft;
}

function joinExportedStats(draft: Draft, spell: Draft, today: PlainDate): void {
  const { seasons, figures } = draft.statement;
  const setting = { sport: spell.entry.sport, spell: isDated(spell) ? spell.entry : ANY_SPELL, today };
  const { line, doubt } = statsOf(figures, seasons[0] || null, { ...setting, isStored: () => true });
  if (line) spell.entry.stats = [...(spell.entry.stats ?? []), line];
  spell.doubt ??= doubt;
  draft.joined = true;
}

function refer(entry: PastedEntry, spell: PastedEntry, freeRef: number): void {
  spell.ref ??= freeRef;
  entry.spellRef = spell.ref;
  if (entry.kind === 'trophy') entry.wonWith = spell.name;
}

/** Moves figures to the spell that they belong to, and ties each trophy to the spell that it was won in. */
export function tieDrafts(drafts: Draft[], today: PlainDate): void {
  const spells = new Spells();
  // In a table of whole spells, a row of one season is a spell too.
  const tablesOfSpells = new Set(
    drafts.filter(({ entry }) => entry.endSeason || entry.current).map(({ line }) => line.table),
  );
  for (const draft of drafts.filter(({ entry }) => entry.kind === 'club')) {
    const holder = holderOf(draft, spells, !tablesOfSpells.has(draft.line.table));
    const [stats] = draft.entry.stats ?? [];
    draft.joined = Boolean(holder && stats && addStats(holder, draft, stats, today));
    if (!draft.joined) spells.add(draft);
  }
  drafts.forEach((draft, index) => {
    const { entry, statement } = draft;
    const numbered = statement.spellNumber && spells.numbered(draft, entry.wonWith ?? statement.fields.name);
    if (entry.kind === 'stats' && numbered) {
      // A season that cannot be read stays on its own row, to be mended.
      if (statement.seasons[0] && !isDated(draft)) refer(entry, numbered.entry, index + 1);
      else joinExportedStats(draft, numbered, today);
    }
    if (entry.kind !== 'trophy' || !entry.wonWith) return;
    const span = isDated(draft) ? spanOfRange(entry) : undefined;
    const named = numbered ? [] : spells.named(entry.wonWith);
    const held =
      span &&
      (named.find((spell) => contains(spell.span, span)) ??
        named.find((spell) => overlaps(spell.span, span)));
    const spell = numbered || (held ?? (named.length === 1 ? named[0] : undefined))?.draft;
    if (spell) refer(entry, spell.entry, index + 1);
  });
}

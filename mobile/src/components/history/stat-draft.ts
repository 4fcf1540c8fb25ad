import type { AccountType, Sport } from '@cantera/domain/catalog/enums';
import { catalogOf } from '@cantera/domain/catalog/sports';
import { isAtClub } from '@cantera/domain/history/career';
import type { HistoryEntry, StatLine } from '@cantera/domain/history/replies';
import { readOneSeason } from '@cantera/domain/history/season-reader';
import { overlaps, spanOf, spanOfRange } from '@cantera/domain/history/seasons';
import { statLineKey } from '@cantera/domain/history/stat-lines';
import { isSpellAsPlayer, readStatLine } from '@cantera/domain/history/stat-rules';
import type { FieldFaults } from '@cantera/domain/input/check';
import { REQUIRED } from '@cantera/domain/input/fields';

const WHICH_CLUB = {
  es: 'Elige el club de estas cifras.',
  en: 'Choose the club that these figures are from.',
};
const NO_SPELL_AS_PLAYER = {
  es: 'No tienes ninguna etapa como jugador/a en esa temporada.',
  en: 'You have no spell as a player in that season.',
};

/** Each figure's text is under `figure_` and its metric's code. */
type FigureTexts = Record<`figure_${string}`, string | undefined>;

/** A line of stats while it is typed. */
export interface StatValues extends FigureTexts {
  season: string;
  /** The club that was tapped. */
  spellId: string | null;
  wholeSpell: boolean;
}

export interface StatContext {
  accountType: AccountType;
  sport: Sport;
  today: string;
  entries: HistoryEntry[];
  lines: StatLine[];
  /** The spell that the form was opened from. */
  fixed?: HistoryEntry;
  edited?: StatLine;
}

export interface StatDraft {
  /** The spells that the season could be at. */
  choices: HistoryEntry[];
  spell: HistoryEntry | undefined;
  /** What would be saved, with the figures of `merged` that were not typed again. */
  line: StatLine;
  /** Another line for the same season and club. */
  merged: StatLine | undefined;
  /** Lines that this one takes the place of, under another key. */
  leftBehind: StatLine[];
  faults: FieldFaults;
}

export const figureTexts = (line: StatLine | undefined, tag: string): FigureTexts =>
  Object.fromEntries(
    (line?.values ?? []).map(({ metricCode, value }) => [
      `figure_${metricCode}`,
      value.toLocaleString(tag, { useGrouping: false }),
    ]),
  );

/** The values, with each figure that still reads as in `opened` taken from `latest`. */
export function withUntouched(values: StatValues, opened: FigureTexts, latest: FigureTexts): StatValues {
  const names = Object.keys({ ...opened, ...latest }) as (keyof FigureTexts)[];
  const untouched = names.filter((name) => (values[name] ?? '') === (opened[name] ?? ''));
  return { ...values, ...Object.fromEntries(untouched.map((name) => [name, latest[name]])) };
}

function spellsIn(
  season: string,
  { entries, sport, accountType, today, edited }: StatContext,
): HistoryEntry[] {
  const read = readOneSeason(season, today);
  if (read.fault) return [];
  return entries.filter(
    (entry) =>
      (entry.id === edited?.spellId && read.season === edited.season) ||
      (entry.sport === sport &&
        isSpellAsPlayer(entry, accountType) &&
        overlaps(spanOfRange(entry), spanOf(read.season))),
  );
}

/** A season with one club is at that club. With two, the owner says which: nothing is guessed. */
export function readStatDraft(values: StatValues, context: StatContext): StatDraft {
  const { sport, today, lines, fixed, edited, accountType } = context;
  const choices = fixed ? [fixed] : spellsIn(values.season, context);
  const clubs = fixed ? choices : choices.filter(isAtClub);
  const spell =
    choices.find(({ id }) => id === values.spellId) ?? (clubs.length === 1 ? clubs[0] : undefined);

  const typed = catalogOf(sport).metrics.flatMap(({ code }) => {
    const value = values[`figure_${code}`]?.trim();
    return value ? { metricCode: code, value } : [];
  });
  const reading = readStatLine(
    { season: values.wholeSpell ? null : values.season.trim(), values: typed },
    { sport, spell, today, isStored: (season) => season === edited?.season },
  );
  const faults: FieldFaults = {};
  for (const [path, fault] of Object.entries(reading.faults)) {
    const figure = typed[Number(path.split('.')[1])];
    faults[figure ? `figure_${figure.metricCode}` : path] = fault;
  }
  if (!values.wholeSpell && !values.season.trim()) faults.season = REQUIRED;
  if (!spell && !edited && !faults.season) {
    if (clubs.length > 1) faults.spellId = WHICH_CLUB;
    else if (accountType !== 'player') faults.season = NO_SPELL_AS_PLAYER;
  }

  const name = { sport, season: reading.line.season, spellId: spell?.id ?? null };
  const other = (key: string): StatLine | undefined =>
    lines.find((line) => statLineKey(line) === key && !(edited && statLineKey(edited) === key));
  // A line saved with no spell shows under the season's only club, so it is the same line.
  const isOnlyClub =
    spell && isAtClub(spell) && spellsIn(values.season, context).filter(isAtClub).length === 1;
  const merged =
    other(statLineKey(name)) ?? (isOnlyClub ? other(statLineKey({ ...name, spellId: null })) : undefined);
  const kept = merged?.values.filter(
    ({ metricCode }) => !typed.some((each) => each.metricCode === metricCode),
  );
  return {
    choices,
    spell,
    merged,
    faults,
    line: { ...name, values: [...(kept ?? []), ...reading.line.values] },
    leftBehind: [edited, merged].flatMap((line) =>
      line && statLineKey(line) !== statLineKey(name) ? line : [],
    ),
  };
}

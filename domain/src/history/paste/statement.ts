import type { Branch, Country } from '../../catalog/enums';
import type { Metric } from '../../catalog/sports';
import type { EntryOwner } from '../entry-rules';
import type { Doubt } from './doubts';
import type { PasteRecord } from './records';
import type { PastedEntry, SkipReason } from './replies';

export interface PasteOwner extends EntryOwner {
  country: Country;
  branch?: Branch | null;
}

export type Fields = Partial<Omit<PastedEntry, 'season' | 'note' | 'stats'>>;

/** What a title says about the lines under it. */
export interface Section extends Pick<Fields, 'kind' | 'spellType' | 'result' | 'role'> {
  /** Under "Awards" or "Highlights", what is listed may be a team's title or a person's. */
  mixed?: boolean;
  /** Under "Participaciones", a competition was played and not necessarily won. */
  tookPart?: boolean;
  /** Under "Records", a line with no season is no entry. */
  records?: boolean;
  /** A job that is no role of the catalog's: "Como directivo". */
  job?: string;
}

export interface Figure {
  metric: Metric;
  text: string;
  /** "Puntos" may be a season's total, where the metric is an average. */
  mayBeTotal?: boolean;
}

/** What some text says about one club, trophy or qualification. Each of its seasons becomes an entry. */
export interface Statement {
  /** As typed. */
  seasons: string[];
  /** Text with no known meaning. One will be the name, and the rest go to the note. */
  names: string[];
  /** Those of `names` that stood in brackets, which makes them poor names. */
  bracketed: string[];
  /** What a column or a mark, such as "(cedido)", gave outright. */
  fields: Fields;
  notes: string[];
  figures: Figure[];
  /** The words behind `categoryCode`, `role` and `result`, for when they turn out to be a name or a note. */
  words: { category?: string; role?: string; result?: string };
  /** How many times it says that the trophy was won. */
  count?: number;
  /** The part of its line, where the line holds several. */
  text?: string;
  doubt?: Doubt;
  /** A row of a table of transfers, whose end comes from the next one. */
  transfer?: { date: string; move: 'joins' | 'returns' | 'leaves' };
  /** An export's row: the number of the spell that it is, or belongs to. */
  spellNumber?: string;
}

/** What a line says. A long one's statements are read one by one, so that the reader can pause between them. */
export type Saying = Iterable<Statement> | SkipReason;

export interface Line extends PasteRecord {
  section: Section;
  says: Statement[] | SkipReason;
  /** The line of its table's header. */
  table?: number;
  /** Its section comes from a label at its start. */
  labelled?: boolean;
}

export const statementOf = (parts: Partial<Statement> = {}): Statement => ({
  seasons: [],
  names: [],
  bracketed: [],
  fields: {},
  notes: [],
  figures: [],
  words: {},
  ...parts,
});

/** One statement out of two that speak of the same thing. Where they differ, the first holds. */
export const together = (first: Statement, second: Statement): Statement => ({
  ...second,
  ...first,
  seasons: [...first.seasons, ...second.seasons],
  names: [...first.names, ...second.names],
  bracketed: [...first.bracketed, ...second.bracketed],
  fields: { ...second.fields, ...first.fields },
  notes: [...first.notes, ...second.notes],
  figures: [...first.figures, ...second.figures],
  words: { ...second.words, ...first.words },
  doubt: first.doubt ?? second.doubt,
});

export const statementsOf = (line: Line | undefined): Statement[] =>
  line && typeof line.says !== 'string' ? line.says : [];

/** The statement of a line that has exactly one. */
export function soleStatement(line: Line | undefined): Statement | undefined {
  const statements = statementsOf(line);
  return statements.length === 1 ? statements[0] : undefined;
}

/** Where a statement stands. */
export interface Setting {
  line: Line;
  owner: PasteOwner;
  /** A label or an unknown heading above may or may not reach this line. */
  unsure: boolean;
}

/** A statement with its kind and name settled. */
export interface Meaning extends Pick<
  Fields,
  'name' | 'spellType' | 'role' | 'result' | 'wonWith' | 'categoryCode'
> {
  kind: PastedEntry['kind'];
  notes: (string | undefined)[];
  doubt?: Doubt;
}

import type { Section } from '../statement';
import { lookUp, termKey } from '../text';
import { resultNamed } from '../words/marks';
import { namesFigure, namesGames } from '../words/metric-words';

export const columnNamed = lookUp({
  season:
    'temporadas?|temp|seasons?|anos?|anio|years?|periodos?|periods?|curso|campana|ciclo|fechas|dates|edicion|ano s|year s',
  from: 'desde|de|inicio|alta|llegada|from|start|since|(?:ano|fecha|temporada) (?:de )?(?:inicio|inicial|alta)|(?:start|first) (?:year|season|date)|appointed',
  to: 'hasta|fin|final|baja|salida|to|end|until|(?:ano|fecha|temporada) (?:de )?(?:fin|final|baja)|(?:end|last) (?:year|season|date)|ultima temporada|in charge until',
  date: 'fecha|date',
  club: 'club(?:es|s)?|equipos?|teams?|tm|entidad|institucion|club (?:equipo|team)|equipo club|nombre del (?:club|equipo)|(?:club|team) name|squad|franquicia',
  joined: 'nuevo club|(?:club|equipo) (?:de )?destino|destino|joined|to club|moving to|new club',
  left: 'ultimo club|(?:club|equipo) (?:anterior|de origen|origen)|origen|procedencia|left|from club|moving from|old club',
  fee: 'fee|transfer fee|mv|market value|coste|costo|precio|valor(?: de)? mercado|vm|importe',
  selection: 'seleccion|national team',
  name: 'nombre|name',
  trophy: 'titulos?|trofeos?|palmares|logros?|titles?|troph(?:y|ies)|honou?rs?|achievements?',
  award: 'distincion(?:es)?|premios?|galardon|reconocimiento|awards?',
  qualification: 'titulacion|formacion|licencia|qualification|degree',
  competition: 'competicion|competencia|competition|torneo|tournament|campeonato|evento|event',
  category: 'categoria|cat|category|division|div|liga|league|lg|nivel|level',
  country: 'pais|country|nat|nacion',
  federated: 'federad[oa]s?(?: a| si no)?|federated|ficha(?: federativa)?|afiliad[oa]',
  current: 'actual|actualmente|current|vigente',
  kind: 'tipo|kind|type|clase',
  spellType: 'vinculo|tipo de etapa|spell type|spelltype',
  loan: 'cedid[oa]|cesion|prestamo|loan',
  role: 'posicion|pos|puesto|cargo|rol|role|position|demarcacion|funcion',
  result: 'resultado|result|clasificacion|medalla|medal|place',
  sport: 'deporte|sport',
  note: 'notas?|notes?|observaciones|comentarios?|comments?',
  wonWith: 'ganado con|won with',
  clubId: 'id del club|club id|clubid',
  spellNumber: 'n o de etapa|no de etapa|spell no',
  opponent: 'rival|oponente|contrincante|opponents?|opposition|marcador|score',
  venue: 'sede|venue|ciudad|city|lugar|edad|age',
});

export type Column = NonNullable<ReturnType<typeof columnNamed>> | 'figure';

export const SEASON_COLUMNS: Column[] = ['season', 'from', 'date'];
export const CLUB_COLUMNS: Column[] = ['club', 'selection', 'name'];
export const PRIZE_COLUMNS: Column[] = ['trophy', 'award', 'competition'];

/** League, cup and total, each with the same figures. */
export interface FigureGroups {
  /** The labels of the last group. */
  labels: string[];
  /** Where each group starts, counted back from the end of the last. */
  starts: number[];
  /** How many cells follow the total, if the last group is one. */
  afterTotal?: number;
}

export interface Table {
  /** Of its header. */
  line: number;
  delimiter: string;
  /** With `groups`, only those before the figures. */
  columns: (Column | undefined)[];
  labels: string[];
  groups?: FigureGroups;
  /** `both` has a club in each row, and beside it what was won there. */
  lists: 'spells' | 'trophies' | 'both' | 'qualifications' | 'transfers' | 'matches' | 'export' | 'anything';
}

const columnOf = (label: string): Column | undefined =>
  columnNamed(label.replace(/(?<=\p{L} ?)\(.*/u, '')) ?? (namesFigure(label) ? 'figure' : undefined);

/** A label may hold a digit, as "3P%" does, but no cell of a header is a number or a year. */
const mayBeHeader = (cells: string[]): boolean =>
  cells.length > 1 && !cells.some((cell) => cell.length > 60 || /\d\d\d|^[\d/.()-]*\d[\d/.()-]*$/.test(cell));

/** The header of a table that places no rows, such as "Mundial, Sede, Resultado" or "Event, 1st, 2nd, 3rd". */
export const areLabels = (cells: string[]): boolean =>
  cells.length > 2 &&
  mayBeHeader(cells) &&
  cells.slice(1).every((cell) => columnOf(cell) ?? resultNamed(cell));

/** How many cells follow "Total" in a row that names groups of figures, such as "League, Cup, Total". */
export function cellsAfterTotal(cells: string[]): number | undefined {
  const at = cells.findLastIndex((cell) => /^\W*total(?:es)?\W*$/i.test(cell));
  return at > 1 && mayBeHeader(cells) ? cells.length - 1 - at : undefined;
}

function whatIsListed(columns: Table['columns'], above: Section): Table['lists'] {
  const has = (...names: Column[]): boolean => names.some((name) => columns.includes(name));
  if (has('kind') && has('sport') && has('name')) return 'export';
  if (has('opponent') && has('date')) return 'matches';
  if (
    !has('club') &&
    (has('joined') || (has('from') && has('to') && (has('fee') || (has('season') && has('date')))))
  )
    return 'transfers';
  if (has('qualification') || (above.kind === 'qualification' && has('name', 'trophy')))
    return 'qualifications';
  const prizeAt = columns.findIndex((column) => column === 'trophy' || column === 'award');
  const clubAt = columns.findIndex((column) => column === 'club' || column === 'selection');
  if (prizeAt >= 0) return clubAt >= 0 && clubAt < prizeAt && above.kind !== 'trophy' ? 'both' : 'trophies';
  if (
    has('competition') &&
    !has('figure') &&
    (above.kind === 'trophy' || has('result') || !has(...CLUB_COLUMNS))
  )
    return 'trophies';
  return clubAt >= 0 || has('figure') ? 'spells' : 'anything';
}

function withGroups(table: Table, afterTotal: number | undefined): Table {
  const { columns, labels } = table;
  const first = columns.indexOf('figure');
  const keys = labels.map(termKey);
  const starts = keys.flatMap((key, index) =>
    key === keys[first] && index >= first ? keys.length - index : [],
  );
  if (first < 0 || starts.length < 2) return table;
  const groups = { labels: labels.slice(keys.lastIndexOf(keys[first] ?? '')), starts, afterTotal };
  return { ...table, columns: columns.slice(0, first), labels: labels.slice(0, first), groups };
}

interface Place {
  line: number;
  delimiter: string;
  section: Section;
  /** Of a row of groups right above. */
  afterTotal?: number;
}

export function readHeader(
  cells: string[],
  { line, delimiter, section, afterTotal }: Place,
): Table | undefined {
  if (!mayBeHeader(cells) || !cells.filter(Boolean).slice(0, 4).some(columnOf)) return undefined;
  let columns = cells.map(columnOf);
  const known = new Set(columns.filter(Boolean));
  const placesRows = [...SEASON_COLUMNS, ...CLUB_COLUMNS, 'joined' as const].some((column) =>
    known.has(column),
  );
  if (known.size < 2 || !placesRows) return undefined;
  // Beside a club, "Joined" and "Left" are dates. After "De", "A" is the end and not assists.
  if (known.has('club'))
    columns = columns.map((each) => (each === 'joined' ? 'from' : each === 'left' ? 'to' : each));
  const until = columns.indexOf('from') + 1;
  if (until > 0 && termKey(cells[until] ?? '') === 'a') columns[until] = 'to';
  return withGroups(
    { line, delimiter, columns, labels: cells, lists: whatIsListed(columns, section) },
    afterTotal,
  );
}

/** How many columns of a header's first row come before its groups. "Games" above "GP, GS" is a group. */
function ownColumnsOf({ columns, labels }: Table, [below = '']: string[]): number {
  const placed = columns.findLastIndex((column) => column && column !== 'figure') + 1;
  const isOwn = (index: number): boolean =>
    columns[index] === 'figure' && !(namesGames(labels[index] ?? '') && namesGames(below));
  let count = placed;
  while (isOwn(count)) count++;
  return count;
}

/** A header's second row, which gives the figures under the groups of its first. */
export function readSubheader(cells: string[], top: Table): Table | undefined {
  const labels = cells.slice(cells.findIndex(Boolean));
  const columns = labels.map(columnOf);
  if (!mayBeHeader(labels) || !columns.includes('figure') || top.groups) return undefined;
  const afterTotal = cellsAfterTotal(top.labels);
  const own = ownColumnsOf(top, labels);
  // With games counted once for the whole row, the groups are kinds of play and not competitions.
  const flat = { ...top, columns, labels };
  const sub = top.columns.slice(0, own).includes('figure') ? flat : withGroups(flat, afterTotal);
  const lead = sub.groups
    ? top.labels.filter(Boolean).length - sub.groups.starts.length - (afterTotal ?? 0)
    : own;
  const kept = Math.max(
    lead,
    top.columns.findLastIndex((column) => column === 'season' || column === 'club') + 1,
  );
  return {
    ...sub,
    lists: top.lists === 'anything' ? 'spells' : top.lists,
    columns: [...top.columns.slice(0, kept), ...sub.columns],
    labels: [...top.labels.slice(0, kept), ...sub.labels],
  };
}

/** A header whose tabs became spaces: "Years Team Apps (Gls)". */
export function spacedLabels(text: string): string[] | undefined {
  const words = text.length < 200 && !/\d\d/.test(text) ? text.split(' ') : [];
  const hasSeason =
    /temp|season|a[ñn]o|year|period/i.test(text) && words.some((word) => columnNamed(word) === 'season');
  const known = hasSeason ? words.filter(columnOf).length : 0;
  return known > 1 && known >= 0.6 * words.length && !/ (?:de|y|por|and|by) /.test(text) ? words : undefined;
}

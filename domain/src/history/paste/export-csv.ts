import { historyCategoriesOf } from '../../catalog/history-categories';
import { COUNTRIES, type Sport } from '../../catalog/enums';
import { catalogOf, findTerm } from '../../catalog/sports';
import { BYTE_ORDER_MARK, csvLines, type Cell } from '../../common/csv';
import type { Language, Wording } from '../../common/wording';
import type { SpellType, TrophyResult } from '../enums';
import type { EntryFacts, StatLine } from '../replies';
import type { PastedEntry } from './replies';
import { categoryNamed } from './words/catalog-words';
import { roleNamed } from './words/marks';

const HEADER = {
  kind: { es: 'Tipo', en: 'Kind' },
  name: { es: 'Nombre', en: 'Name' },
  season: { es: 'Temporada', en: 'Season' },
  until: { es: 'Hasta', en: 'Until' },
  category: { es: 'Categoría', en: 'Category' },
  federated: { es: 'Federado', en: 'Federated' },
  spellType: { es: 'Vínculo', en: 'Spell type' },
  role: { es: 'Puesto', en: 'Role' },
  result: { es: 'Resultado', en: 'Result' },
  wonWith: { es: 'Ganado con', en: 'Won with' },
  sport: { es: 'Deporte', en: 'Sport' },
  note: { es: 'Nota', en: 'Note' },
  clubId: { es: 'ID del club', en: 'Club ID' },
  spellNumber: { es: 'N.º de etapa', en: 'Spell no.' },
} satisfies Record<string, Wording>;

/** By a key of `HEADER`, or by a metric's label. */
type Row = Record<string, Cell>;

const WORDS: Record<PastedEntry['kind'] | SpellType | TrophyResult | 'present' | 'yes' | 'no', Wording> = {
  club: { es: 'Club', en: 'Club' },
  trophy: { es: 'Título', en: 'Trophy' },
  qualification: { es: 'Titulación', en: 'Qualification' },
  stats: { es: 'Estadísticas', en: 'Stats' },
  team: { es: 'Equipo', en: 'Team' },
  loan: { es: 'Cesión', en: 'Loan' },
  selection: { es: 'Selección', en: 'Selection' },
  champion: { es: 'Campeón', en: 'Champion' },
  runner_up: { es: 'Subcampeón', en: 'Runner-up' },
  third: { es: 'Tercer puesto', en: 'Third place' },
  promotion: { es: 'Ascenso', en: 'Promotion' },
  individual: { es: 'Individual', en: 'Individual' },
  present: { es: 'Actualidad', en: 'Present' },
  yes: { es: 'Sí', en: 'Yes' },
  no: { es: 'No', en: 'No' },
};

/** The label, if it reads back as the same category for anyone; otherwise the code. */
function categoryCell({ sport, categoryCode }: EntryFacts, language: Language): string | null {
  const label = findTerm(historyCategoriesOf(sport), categoryCode)?.[language];
  const readsBack = (text: string): boolean =>
    COUNTRIES.every((country) => categoryNamed(text, { sport, country }) === categoryCode);
  return label && readsBack(label) ? label : categoryCode;
}

function roleCell({ sport, role }: EntryFacts, language: Language): string | null {
  const label = findTerm(catalogOf(sport).positions, role)?.[language];
  return label && roleNamed(label, sport) === role ? label : role;
}

const metricLabel = (sport: Sport, code: string, language: Language): string =>
  findTerm(catalogOf(sport).metrics, code)?.[language] ?? code;

/**
 * Each line of stats is a row under its spell, with a column for each metric. Trophies and stats give their spell's
 * number, since two spells can share a name.
 */
export function exportCsv(
  entries: (EntryFacts & { id: string })[],
  stats: StatLine[],
  language: Language,
): string {
  const word = (key: keyof typeof WORDS | null): string | null => key && WORDS[key][language];
  const spells = new Map(
    entries
      .filter(({ kind }) => kind === 'club')
      .map((spell, index) => [spell.id, { ...spell, number: index + 1 }]),
  );
  const metrics = new Set<string>();
  const statRows = new Map<string | undefined, Row[]>();
  for (const { sport, season, spellId, values } of stats) {
    const spell = spells.get(spellId ?? '');
    const row: Row = {
      kind: word('stats'),
      name: spell?.name,
      season,
      sport: catalogOf(sport)[language],
      spellNumber: spell?.number,
    };
    for (const { metricCode, value } of values) {
      const label = metricLabel(sport, metricCode, language);
      metrics.add(label);
      row[label] = value;
    }
    statRows.set(spell?.id, [...(statRows.get(spell?.id) ?? []), row]);
  }

  const rows = entries.flatMap((entry): Row[] => [
    {
      kind: word(entry.kind),
      name: entry.name,
      season: entry.season,
      until: entry.current ? word('present') : entry.endSeason,
      category: categoryCell(entry, language),
      federated: word(entry.federated ? 'yes' : 'no'),
      spellType: word(entry.spellType),
      role: roleCell(entry, language),
      result: word(entry.result),
      wonWith: spells.get(entry.spellId ?? '')?.name,
      sport: catalogOf(entry.sport)[language],
      note: entry.note,
      clubId: entry.clubId,
      spellNumber: spells.get(entry.spellId ?? entry.id)?.number,
    },
    ...(statRows.get(entry.id) ?? []),
  ]);
  const keys = [...Object.keys(HEADER), ...metrics];
  const table = [
    [...Object.values(HEADER).map((label) => label[language]), ...metrics],
    ...[...rows, ...(statRows.get(undefined) ?? [])].map((row) => keys.map((key) => row[key])),
  ];
  return BYTE_ORDER_MARK + csvLines(table);
}

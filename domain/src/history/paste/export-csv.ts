import { unparse } from 'papaparse';
import { COUNTRIES } from '../../catalog/enums';
import { catalogOf, findTerm } from '../../catalog/sports';
import type { Language, Wording } from '../../common/wording';
import type { EntryKind, SpellType, TrophyResult } from '../enums';
import type { EntryFacts } from '../replies';
import { categoryNamed, roleNamed } from './vocabulary';

const HEADER: Record<Language, string> = {
  es: 'Tipo,Nombre,Temporada,Hasta,Categoría,Federado,Vínculo,Puesto,Resultado,Ganado con,Deporte,Nota,ID del club',
  en: 'Kind,Name,Season,Until,Category,Federated,Spell type,Role,Result,Won with,Sport,Note,Club ID',
};

const WORDS: Record<EntryKind | SpellType | TrophyResult | 'present' | 'yes' | 'no', Wording> = {
  club: { es: 'Club', en: 'Club' },
  trophy: { es: 'Título', en: 'Trophy' },
  qualification: { es: 'Titulación', en: 'Qualification' },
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

/** A leading apostrophe is guarded too, so that taking one off on pasting is always right. */
const FORMULA_START = /^[=+\-@\t\r']/;

/** The label, if it reads back as the same category in both countries; otherwise the code. */
function categoryCell({ sport, categoryCode }: EntryFacts, language: Language): string | null {
  const label = findTerm(catalogOf(sport).categories, categoryCode)?.[language];
  return label && COUNTRIES.every((country) => categoryNamed(label, sport, country) === categoryCode)
    ? label
    : categoryCode;
}

function roleCell({ sport, role }: EntryFacts, language: Language): string | null {
  const label = findTerm(catalogOf(sport).positions, role)?.[language];
  return label && roleNamed(label, sport) === role ? label : role;
}

/** Starts with a byte-order mark, without which Excel misreads accents. */
export function exportCsv(entries: (EntryFacts & { id: string })[], language: Language): string {
  const names = new Map(entries.map(({ id, name }) => [id, name]));
  const word = (key: keyof typeof WORDS | null): string | null => key && WORDS[key][language];
  const rows = entries.map((entry) => [
    word(entry.kind),
    entry.name,
    entry.season,
    entry.current ? word('present') : entry.endSeason,
    categoryCell(entry, language),
    word(entry.federated ? 'yes' : 'no'),
    word(entry.spellType),
    roleCell(entry, language),
    word(entry.result),
    names.get(entry.spellId ?? ''),
    catalogOf(entry.sport)[language],
    entry.note,
    entry.clubId,
  ]);
  return `\ufeff${unparse([HEADER[language].split(','), ...rows], { escapeFormulae: FORMULA_START })}\r\n`;
}

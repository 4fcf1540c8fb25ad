import { nameOf, type NamedValue } from '../catalog/enum-names';
import type { Country } from '../catalog/enums';
import { regionOf } from '../catalog/regions';
import {
  branchOf,
  catalogOf,
  findSpecialty,
  findTerm,
  labelOf,
  positionLabel,
  type CatalogTerm,
} from '../catalog/sports';
import { BYTE_ORDER_MARK, csvLines, type Cell } from '../common/csv';
import type { Language, Wording } from '../common/wording';
import type { FitCriterion } from '../offers/replies';
import type { Card } from '../profiles/replies';
import type { ReceivedApplication } from './replies';
import type { ApplicationStatus, TrialAnswer } from './statuses';

const WORDS: Record<ApplicationStatus | TrialAnswer | FitCriterion | 'yes' | 'no', Wording> = {
  submitted: { es: 'Pendiente', en: 'Submitted' },
  shortlisted: { es: 'Preselección', en: 'Shortlisted' },
  trial: { es: 'A prueba', en: 'Trial' },
  signed: { es: 'Fichaje', en: 'Signed' },
  rejected: { es: 'Descartada', en: 'Rejected' },
  withdrawn: { es: 'Retirada', en: 'Withdrawn' },
  accepted: { es: 'Acepta', en: 'Accepted' },
  declined: { es: 'No puede', en: 'Declined' },
  sport: { es: 'Deporte', en: 'Sport' },
  role: { es: 'Rol', en: 'Role' },
  position: { es: 'Posición', en: 'Position' },
  category: { es: 'Categoría', en: 'Category' },
  level: { es: 'Nivel', en: 'Level' },
  branch: { es: 'Modalidad', en: 'Branch' },
  age: { es: 'Edad', en: 'Age' },
  yes: { es: 'Sí', en: 'Yes' },
  no: { es: 'No', en: 'No' },
};

/** Each heading with its cell. All come from the card, so none costs an open. */
function columnsIn(language: Language, country: Country): [Wording, (row: ReceivedApplication) => Cell][] {
  const word = (key?: keyof typeof WORDS | null): Cell => key && WORDS[key][language];
  const flag = (value?: boolean): Cell => word(value ? 'yes' : 'no');
  const named = (value: NamedValue | null): Cell => value && nameOf(value, language, country);
  const label = (term?: CatalogTerm): Cell => term && labelOf(term, language, country);
  const position = (card: Card, code: string | null): Cell => {
    const term = findTerm(catalogOf(card.sport).positions, code);
    return term && positionLabel(term, language, country, branchOf(card));
  };
  const criteria = ({ fit }: ReceivedApplication, met: boolean): FitCriterion[] =>
    (Object.keys(fit) as FitCriterion[]).filter((criterion) => fit[criterion] === met);
  return [
    [{ es: 'Nombre', en: 'Name' }, ({ applicant }) => applicant.displayName],
    [{ es: 'Usuario', en: 'Username' }, ({ applicant }) => applicant.username],
    [{ es: 'Estado', en: 'Status' }, ({ status }) => word(status)],
    [{ es: 'Criterios que cumple', en: 'Criteria met' }, (row) => criteria(row, true).length],
    [{ es: 'No cumple', en: 'Not met' }, (row) => criteria(row, false).map(word).join(', ')],
    [WORDS.age, ({ applicant }) => applicant.age],
    [{ es: 'Altura (cm)', en: 'Height (cm)' }, ({ applicant }) => applicant.heightCm],
    [{ es: 'Lado', en: 'Side' }, ({ applicant }) => named(applicant.dominantSide)],
    [WORDS.sport, ({ applicant }) => label(catalogOf(applicant.sport))],
    [WORDS.role, ({ applicant }) => named(applicant.accountType === 'player' ? 'player' : applicant.proRole)],
    [WORDS.position, ({ applicant }) => position(applicant, applicant.positionCode)],
    [
      { es: 'Segunda posición', en: 'Second position' },
      ({ applicant }) => position(applicant, applicant.secondPositionCode),
    ],
    [
      { es: 'Especialidad', en: 'Specialty' },
      ({ applicant: { specialty } }) => specialty && (label(findSpecialty(specialty)) ?? specialty),
    ],
    [
      WORDS.category,
      ({ applicant }) => label(findTerm(catalogOf(applicant.sport).categories, applicant.categoryCode)),
    ],
    [WORDS.level, ({ applicant }) => named(applicant.level)],
    [WORDS.branch, ({ applicant }) => named(applicant.branch)],
    [{ es: 'Zona', en: 'Region' }, ({ applicant: { region } }) => region && regionOf(region).name],
    [{ es: 'Distancia (km)', en: 'Distance (km)' }, ({ applicant }) => applicant.distanceKm],
    [
      { es: 'Último club', en: 'Last club' },
      ({ applicant: { career } }) => career?.currentClub ?? career?.lastClub,
    ],
    [{ es: 'Disponible', en: 'Available' }, ({ applicant }) => flag(applicant.available)],
    [{ es: 'Cuenta verificada', en: 'Verified' }, ({ applicant }) => flag(applicant.verified)],
    [
      { es: 'Etapas federadas', en: 'Federated spells' },
      ({ applicant }) => flag(applicant.career?.federated),
    ],
    [
      { es: 'Etapas confirmadas', en: 'Confirmed spells' },
      ({ applicant }) => flag(applicant.career?.confirmed),
    ],
    [{ es: 'Prueba', en: 'Trial' }, ({ trial }) => trial && `${trial.date} ${trial.time}`],
    [{ es: 'Respuesta', en: 'Answer' }, ({ trial }) => word(trial?.answer)],
    [{ es: 'Nota del club', en: "Club's note" }, ({ applicant }) => applicant.note],
  ];
}

export interface ApplicantsCsv {
  heading: string;
  linesOf: (rows: ReceivedApplication[]) => string;
}

export function applicantsCsv(language: Language, country: Country): ApplicantsCsv {
  const columns = columnsIn(language, country);
  return {
    heading: BYTE_ORDER_MARK + csvLines([columns.map(([heading]) => heading[language])]),
    linesOf: (rows) => csvLines(rows.map((row) => columns.map(([, cellOf]) => cellOf(row)))),
  };
}

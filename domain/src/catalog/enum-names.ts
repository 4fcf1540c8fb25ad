import type { Language } from '../common/wording';
import type { Branch, Country, DominantSide, Level, ProRole } from './enums';

export type NamedValue = 'player' | ProRole | Level | Branch | DominantSide;

/** The names of a profile's fixed values, for the app and for what the server writes. `mx` holds those that differ. */
export const ENUM_NAMES = {
  es: {
    player: 'Jugador/a',
    coach: 'Entrenador/a',
    assistant_coach: 'Segundo/a entrenador/a',
    analyst: 'Analista de rendimiento',
    physio: 'Fisioterapeuta',
    psychologist: 'Psicólogo/a deportivo/a',
    nutritionist: 'Nutricionista',
    amateur: 'Aficionado',
    regional: 'Regional',
    national: 'Nacional',
    semi_pro: 'Semiprofesional',
    men: 'Masculino',
    women: 'Femenino',
    mixed: 'Mixto',
    right: 'Derecho',
    left: 'Izquierdo',
    both: 'Ambos',
  },
  mx: {
    assistant_coach: 'Auxiliar técnico/a',
    nutritionist: 'Nutriólogo/a',
    amateur: 'Amateur',
    men: 'Varonil',
    women: 'Femenil',
    mixed: 'Mixta',
  },
  en: {
    player: 'Player',
    coach: 'Coach',
    assistant_coach: 'Assistant coach',
    analyst: 'Performance analyst',
    physio: 'Physiotherapist',
    psychologist: 'Sports psychologist',
    nutritionist: 'Nutritionist',
    amateur: 'Amateur',
    regional: 'Regional',
    national: 'National',
    semi_pro: 'Semi-pro',
    men: 'Men',
    women: 'Women',
    mixed: 'Mixed',
    right: 'Right',
    left: 'Left',
    both: 'Both',
  },
} satisfies Record<Language, Record<NamedValue, string>> & { mx: Partial<Record<NamedValue, string>> };

export function nameOf(value: NamedValue, language: Language, country: Country): string {
  const mexican: Partial<Record<NamedValue, string>> =
    language === 'es' && country === 'MX' ? ENUM_NAMES.mx : {};
  return mexican[value] ?? ENUM_NAMES[language][value];
}

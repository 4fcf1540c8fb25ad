import type { Wording } from '../common/wording';

/** Why a typed season has no single reading, each with an example. */
export const SEASON_FAULTS = {
  missing: {
    es: 'Falta la temporada. Escríbela como 2023/24, 2024 o Apertura 2024.',
    en: 'The season is missing. Write it like 2023/24, 2024 or Apertura 2024.',
  },
  unreadable: {
    es: 'No se entiende la temporada. Escríbela como 2023/24, 2024, Apertura 2024 o 2018-2022.',
    en: 'This season cannot be read. Write it like 2023/24, 2024, Apertura 2024 or 2018-2022.',
  },
  date: {
    es: 'Parece una fecha; las hojas de cálculo convierten así algunas temporadas. Escribe la temporada, por ejemplo 2011/12.',
    en: 'This looks like a date: spreadsheets turn some seasons into dates. Write the season, such as 2011/12.',
  },
  backwards: {
    es: 'Termina antes de empezar. Pon primero el inicio, por ejemplo 2018-2021.',
    en: 'This ends before it starts. Put the start first, such as 2018-2021.',
  },
  unknownEnd: {
    es: 'El final es desconocido. Escribe la última temporada, por ejemplo 2000-2004, o «desde 2000» si sigues allí.',
    en: 'The end is unknown. Write the last season, such as 2000-2004, or "since 2000" if you are still there.',
  },
  ahead: {
    es: 'Queda demasiado lejos: como mucho puede ser la próxima temporada. Escríbela como 2023/24.',
    en: 'This is too far ahead: next season is the latest. Write it like 2023/24.',
  },
  tooOld: {
    es: 'El año es anterior a 1850. Escribe la temporada como 1998/99.',
    en: 'The year is before 1850. Write the season like 1998/99.',
  },
  notSingle: {
    es: 'Aquí va una sola temporada, por ejemplo 2023/24.',
    en: 'Give one season here, such as 2023/24.',
  },
  twoEnds: {
    es: 'Tiene dos finales distintos. Indica la última temporada, por ejemplo 2023/24, o que sigues allí.',
    en: 'This has two different ends. Give either the last season, such as 2023/24, or that you are still there.',
  },
} satisfies Record<string, Wording>;

export type SeasonFault = keyof typeof SEASON_FAULTS;

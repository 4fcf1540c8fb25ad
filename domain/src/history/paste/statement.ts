import type { Country } from '../../catalog/enums';
import type { Wording } from '../../common/wording';
import type { EntryOwner } from '../entry-rules';
import type { ImportedEntry } from './inputs';
import type { EntryFacts } from '../replies';

export interface PasteOwner extends EntryOwner {
  country: Country;
}

export interface Doubt {
  field: keyof EntryFacts;
  cause: Wording;
}

/** What a line says about one club or trophy. Each of its seasons becomes an entry. */
export interface Statement {
  seasons: string[];
  /** Fields that a column or a marker gave outright. */
  fields: Partial<ImportedEntry>;
  /** Text whose meaning is still to be worked out: a name, a category, "(cedido)". */
  pieces: string[];
  doubt?: Doubt;
}

export const DOUBTS = {
  noName: {
    field: 'name',
    cause: {
      es: 'Falta el nombre del club o del título. Por ejemplo: CD Alcalá 2021/22.',
      en: 'The name of the club or trophy is missing. For example: CD Alcalá 2021/22.',
    },
  },
  tangled: {
    field: 'season',
    cause: {
      es: 'No queda claro qué temporada va con cada nombre. Pon uno por línea, por ejemplo: CD Alcalá 2021/22.',
      en: 'It is unclear which season goes with which name. Put one on each line, such as: CD Alcalá 2021/22.',
    },
  },
  listOrRange: {
    field: 'season',
    cause: {
      es: 'Pueden ser dos años sueltos o un periodo. Escribe el periodo como 2015-2021, o un año por línea.',
      en: 'These may be two separate years or a period. Write the period like 2015-2021, or one year on each line.',
    },
  },
  tooLong: {
    field: 'name',
    cause: {
      es: 'La línea es demasiado larga. Deja solo el nombre y la temporada, por ejemplo: CD Alcalá 2021/22.',
      en: 'This line is too long. Leave only the name and the season, such as: CD Alcalá 2021/22.',
    },
  },
  federated: {
    field: 'federated',
    cause: {
      es: 'No se entiende si es federado. Escribe Sí o No.',
      en: 'It is unclear whether this is federated. Write Yes or No.',
    },
  },
  result: {
    field: 'result',
    cause: {
      es: 'No se entiende el resultado. Escribe Campeón, Subcampeón, Tercer puesto, Ascenso o Individual.',
      en: 'This result cannot be read. Write Champion, Runner-up, Third place, Promotion or Individual.',
    },
  },
  sport: {
    field: 'sport',
    cause: {
      es: 'No es un deporte de Cantera. Escribe uno como Fútbol o Baloncesto.',
      en: "This is not one of Cantera's sports. Write one such as Football or Basketball.",
    },
  },
} satisfies Record<string, Doubt>;

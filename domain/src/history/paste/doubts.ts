import type { Wording } from '../../common/wording';
import type { PastedEntry } from './replies';

/** Why a row is not shown as a fact. Its draft holds the best reading. */
export interface Doubt {
  field: keyof PastedEntry;
  cause: Wording;
  /** There is no best reading: the owner must supply something. */
  needsMending?: true;
}

const doubt = (field: Doubt['field'], es: string, en: string): Doubt => ({ field, cause: { es, en } });
const gap = (...parts: Parameters<typeof doubt>): Doubt => ({ ...doubt(...parts), needsMending: true });

export const DOUBTS = {
  noName: gap(
    'name',
    'Falta el nombre del club o del título. Por ejemplo: CD Alcalá 2021/22.',
    'The name of the club or trophy is missing. For example: CD Alcalá 2021/22.',
  ),
  tooLong: gap(
    'name',
    'La línea es demasiado larga. Deja solo el nombre y la temporada, por ejemplo: CD Alcalá 2021/22.',
    'This line is too long. Leave only the name and the season, such as: CD Alcalá 2021/22.',
  ),
  damaged: gap(
    'name',
    'Algunas letras llegaron dañadas. Escribe el nombre de nuevo, o guarda el archivo como CSV UTF-8.',
    'Some letters arrived damaged. Type the name again, or save the file as CSV UTF-8.',
  ),
  sport: gap(
    'sport',
    'No es un deporte de Cantera. Escribe uno como Fútbol o Baloncesto.',
    "This is not one of Cantera's sports. Write one such as Football or Basketball.",
  ),
  kind: doubt(
    'kind',
    'No queda claro si es un club, un título o una titulación.',
    'It is unclear whether this is a club, a trophy or a qualification.',
  ),
  figureInName: doubt(
    'name',
    'Hay una cifra o una fecha que puede no ser parte del nombre.',
    'There is a figure or a date that may not be part of the name.',
  ),
  notAName: doubt(
    'name',
    'Parece una frase y no un nombre. Deja solo el nombre, por ejemplo: CD Alcalá.',
    'This reads like a sentence, not a name. Leave only the name, such as: CD Alcalá.',
  ),
  whichName: doubt(
    'name',
    'No queda claro qué parte del texto es el nombre.',
    'It is unclear which part of the text is the name.',
  ),
  nameFromAbove: doubt(
    'name',
    'Esta línea no trae nombre; tomamos el de la anterior.',
    'This line has no name, so it was taken from the one above.',
  ),
  seasonFromAbove: doubt(
    'season',
    'Esta línea no trae temporada; tomamos la de la anterior.',
    'This line has no season, so it was taken from the one above.',
  ),
  tangled: doubt(
    'season',
    'No queda claro qué temporada va con cada nombre.',
    'It is unclear which season goes with which name.',
  ),
  listOrRange: doubt(
    'season',
    'Pueden ser dos años sueltos o un periodo, como 2015-2021.',
    'These may be two separate years or a period, such as 2015-2021.',
  ),
  dates: doubt(
    'season',
    'Son fechas y no temporadas; tomamos las temporadas en las que caen.',
    'These are dates, not seasons, so the seasons that hold them were taken.',
  ),
  count: doubt(
    'season',
    'Las veces que dice haberlo ganado no coinciden con sus temporadas.',
    'The number of times that it was won does not match its seasons.',
  ),
  stillThere: doubt(
    'endSeason',
    'No dice cuándo terminó. ¿Sigues allí?',
    'This does not say when it ended. Are you still there?',
  ),
  onlyStart: doubt(
    'endSeason',
    'Dice cuándo empezó, pero no cuándo terminó.',
    'This says when it began, but not when it ended.',
  ),
  federated: doubt(
    'federated',
    'No se entiende si es federado. Escribe Sí o No.',
    'It is unclear whether this is federated. Write Yes or No.',
  ),
  result: doubt(
    'result',
    'No queda claro el resultado: campeón, subcampeón, tercer puesto, ascenso o premio individual.',
    'The result is unclear: champion, runner-up, third place, promotion or an individual award.',
  ),
  wonWith: doubt(
    'wonWith',
    'No queda claro con qué equipo se ganó.',
    'It is unclear which team this was won with.',
  ),
  figures: doubt(
    'stats',
    'No queda claro qué es cada cifra. Comprueba las que se guardarán.',
    'It is unclear what each figure is. Check the ones that will be saved.',
  ),
  figureLeftOut: doubt(
    'stats',
    'Alguna cifra no se entiende o se sale de su límite, y no se guardará.',
    'A figure cannot be read or is out of range, and will not be saved.',
  ),
  whoseFigures: doubt(
    'name',
    'Estas cifras no dicen de qué club son. Se guardarán solo con su temporada.',
    'These figures name no club. They will be saved under their season alone.',
  ),
} satisfies Record<string, Doubt>;

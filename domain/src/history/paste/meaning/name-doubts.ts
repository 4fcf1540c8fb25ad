import { DOUBTS, type Doubt } from '../doubts';
import type { Meaning } from '../statement';
import { foldInPlace, lookUp, wordCount } from '../text';

/** Numbers that names do carry: "Sub-19", "1º de Mayo", "1. FC", "76ers", "Almenara 1912", "Almenara 04". */
const NUMBER_OF_NAME =
  /\b(?:sub|u|under)[ -]?\d\d?\b|\b\d+(?:o|a|ers|st|nd|rd|th)\b|\b\d\d? de |^\d\.|\b(?:1[89]\d\d|200\d|0\d|9\d)\b|\p{L}\d|\b(?:futbol|f)[ -](?:7|8|11)\b/gu;

const STRAY_FIGURE = /\d{1,2}[/.-]\d|\d{4} ?[-/] ?\d|\b\d{3}\b|\d \d|\d%|^\d\d? ?x? (?!de )|[€$£?]/;

const proseNamed = lookUp({
  sentence:
    '(?:.* )?(?:que|donde|cuando|como|hasta|desde|durante|tras|sin|pero|mis?|sus?|es|son|fue|soy|tengo|hay|lesion\\w*|debut\\w*|retir\\w+|operacion|renov\\w+|contrato|fichaje|temporadas?|anos?|meses|actualidad|ingles|idiomas?|who|which|where|when|until|since|after|before|his|her|my|is|was|vs|against|injur\\w+|contract|seasons?|years?|statistics|stats|estadisticas|datos|resumen|plantilla|career|carrera|totals|totales|inducted|present)(?: .*)?',
});
const toldNamed = lookUp({
  sentence:
    '(?:.* )?(?:que|donde|cuando|hasta|desde|tras|pero|mis?|soy|tengo|fue|who|which|where|when|until|since|his|her|my|is|was|vs|debut|record|retired|lesion|are|were|has|had|held|played|scored|first time|primera vez|jugo|marco|disputo)(?: .*)?',
});

/** Lower-case words that a club's name can have. Any other, among capitals, is a sign of a sentence. */
const SMALL_WORD =
  /^(?:de|del|la|las|el|los|y|e|i|d|l|da|do|dos|di|of|the|and|en|am|sur|[a-d]|futbol|sala|club|femenin[oa]|femenil|amateur|national|football|team|absolut[oa]|nacional|juvenil|cadete|infantil|alevin|senior|filial|sub.*|u\d+)$/;

function hasStrayWord(name: string): boolean {
  if (name === name.toLowerCase() || (/^\p{Lu}?[^\p{Lu}]*$/u.test(name) && wordCount(name) <= 2))
    return false;
  return name
    .split(' ')
    .some(
      (word) =>
        /^\p{Ll}{2}/u.test(word) && word === word.toLowerCase() && !SMALL_WORD.test(foldInPlace(word)),
    );
}

/** "Valley Open", but not "births" or "Club life member". */
export const isWrittenAsName = (name: string): boolean => !/^\p{Ll}/u.test(name) && !hasStrayWord(name);

/** "Appeared in the World Series", "Participó en el Mundial" */
const OPENS_WITH_VERB = /^\p{L}\p{Ll}{2,}(?:ed|ó|é) \p{Ll}/u;

const NOTE_WORDS_MAX = 14;
const SEASON_IN_NOTE = /\b(?:19|20)\d\d[-–/]\d\d/;

const DAMAGED = /\ufffd|[ÃÂ][\u0080-\u00bf‘‰“š]/;

export const isDamaged = (text: string): boolean => DAMAGED.test(text);

/** Whether a name holds more than a name. A column's header vouches for the words in it, but not for figures. */
export function doubtAboutName(
  { kind, name, notes }: Meaning,
  { inColumn }: { inColumn: boolean },
): Doubt | undefined {
  if (!name) return undefined;
  if (/\d/.test(name)) {
    const folded = foldInPlace(name);
    const hasFigure = kind === 'club' && !inColumn ? /\d/.test(folded.replace(NUMBER_OF_NAME, '')) : false;
    if (hasFigure || STRAY_FIGURE.test(folded)) return DOUBTS.figureInName;
  }
  if (/^(?:Bandera del?|Flag of|[-–—]) /.test(name)) return DOUBTS.notAName;
  if (inColumn) return undefined;
  // A season left beside the name may be another entry's.
  if (notes.some((note) => note && SEASON_IN_NOTE.test(note))) return DOUBTS.tangled;
  // So much text beside a name means a paragraph, in which the name was only mentioned.
  if (notes.length > 0 && notes.join(' ').split(' ').length > NOTE_WORDS_MAX) return DOUBTS.notAName;
  if (kind !== 'club')
    return wordCount(name) > 12 || toldNamed(name) || OPENS_WITH_VERB.test(name)
      ? DOUBTS.notAName
      : undefined;
  return wordCount(name) > 7 || proseNamed(name) || hasStrayWord(name) ? DOUBTS.notAName : undefined;
}

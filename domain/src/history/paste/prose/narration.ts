import { foldInPlace } from '../text';

const VERBS = {
  played:
    'jugue|juego|jugo|juega|jugado|jugando|estuve|estuvo|estoy|estado|milite|milito|milita|militado|trabaje|trabajo|trabajado|permaneci|permanecio|sigo|fui|fue|soy|era|formo|forme|formado|played|plays?|playing|worked|spent|was|am',
  coached: 'entrene|entreno|entrenado|dirigi|dirigio|dirijo|coached|managed',
  joined:
    'fiche|ficho|fichado|pase|paso|pasado|llegue|llego|empece|empezo|comence|comenzo|debute|debuto|volvi|volvio|regrese|regreso|joined|signed|moved|started|returned',
  won: 'gane|gano|ganamos|ganado|conquiste|conquisto|conquistamos|consegui|consiguio|logre|logro|obtuve|obtuvo|quedamos|quede|fuimos|won',
};

export type Verb = keyof typeof VERBS;

const LINKS =
  'y|e|luego|despues|antes|entonces|posteriormente|mas tarde|tambien|finalmente|actualmente|ahora|yo|me|se|he|ha|and|then|later|also|now|currently|finally|i|have|has|been';
const PREPOSITIONS = 'en las filas del?|en|con|para|por|al|a|for|at|with|to|in';
const ARTICLES = 'el|la|los|las|the';

const VERB = new RegExp(
  `^(?:[^ ]+ ){0,5}?(?:${Object.values(VERBS)
    .map((words) => `(${words})`)
    .join('|')})(?: |$)`,
);
const LINK = new RegExp(`^(?:${LINKS})(?: |$)`);
const PREPOSITION = new RegExp(`^(?:${PREPOSITIONS})(?: |$)`);
const ARTICLE = new RegExp(`^(?:${ARTICLES}) `);
const TRAILING = new RegExp(` (?:${LINKS}|${PREPOSITIONS}|de|del|donde|where)$`);

const isLowerCase = (text: string): boolean => text === text.toLowerCase();

/**
 * "Luego jugué en el Almendral" is "Almendral". A word with a capital is taken for part of a name, as in "La Roda"
 * or "Al Ahly", unless it opens a sentence that goes on in lower case.
 */
export function withoutNarration(piece: string): { text: string; verb?: Verb } {
  let text = piece;
  const cut = (pattern: RegExp, mayOpen: boolean): RegExpExecArray | undefined => {
    const match = pattern.exec(foldInPlace(text));
    if (!match) return undefined;
    const [words, rest] = [text.slice(0, match[0].length), text.slice(match[0].length)];
    const lastWord = words.trimEnd().split(' ').at(-1) ?? '';
    const opens = mayOpen && text === piece && lastWord === words.trimEnd();
    if (!isLowerCase(lastWord) && !(opens && /^(?:\p{Ll}|$)/u.test(rest))) return undefined;
    text = rest;
    return match;
  };

  // "Juego de Estrellas" is a noun.
  const verbMatch = /^juego de /i.test(piece) ? undefined : cut(VERB, true);
  const verb = verbMatch && (Object.keys(VERBS) as Verb[]).find((_verb, index) => verbMatch[index + 1]);
  while (cut(LINK, true));
  // "Me formé jugando en…"
  if (verb) cut(VERB, false);
  if (cut(PREPOSITION, true) || verb || text !== piece) cut(ARTICLE, false);
  else if (!isLowerCase(text)) cut(ARTICLE, false);
  for (
    let end;
    (end = TRAILING.exec(foldInPlace(text))) && isLowerCase(text.slice(end.index)) && end[0] !== ' a';
  )
    text = text.slice(0, end.index);
  return { text, verb };
}

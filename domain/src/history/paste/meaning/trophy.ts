import type { TrophyResult } from '../../enums';
import { DOUBTS } from '../doubts';
import type { Meaning, Section, Statement } from '../statement';
import { foldInPlace, without } from '../text';
import { isLeague } from '../words/catalog-words';
import { clueOf, isPrizeClue, isTeamClue } from '../words/clues';
import { isWrittenAsName } from './name-doubts';
import { splitClub, splitResult } from './trophy-name';

/** Words of a placing or a nomination, and words of a round or of only taking part. */
const ALSO_RAN =
  /nominad|nominee|nominat|shortlist|candidat|\b(?:[4-9]|\d\d)\.? ?(?:o|to|th)\b|\b(?:cuart|quint|sext|septim|octav|noven|decim)[oa] (?:puesto|lugar|posicion|en|clasificad[oa])\b|\b(?:fourth|fifth|sixth|seventh|eighth|ninth|tenth) (?:place|in)\b|^(?:segund[oa]|tercer[oa]) en |^(?:second|third) in /;
const FELL_SHORT =
  /semi-? ?final|cuartos|octavos|quarter|particip|convocad|clasifica|qualif|descens|relegat|play-?off|\b(?:final|fase|ronda|round|stage)\b|eliminad|subcampe|runners?-? ?up|finalist|(?<!leb |de |de la )\b(?:plata|bronce|silver|bronze)\b/;
/** A team that someone was picked for: "All-Valley League Team". */
const PICKED_TEAM = /^all-(?!ireland)|^\w+-team.|(?<!^(?:first|second|third)) (?:team|xi)$/;
const TEAM_CUP = /^(?:super)?copa |^(?:liga|campeonato) | (?:cup|league|championship)$/;
const OF_THE_SEASON = / (?:de la|del|en la|en el|of the) (?:temporada|ano|season|torneo)$/;

/** The text that names what was won. A league is the name if nothing else is, and otherwise the category. */
function pickText({ names, words, fields }: Statement): string | undefined {
  const bare = (text: string): string => splitClub(text).name;
  const prize = names.find((text) => isPrizeClue(clueOf(bare(text))) || splitResult(bare(text)).result);
  const league = isLeague(fields.categoryCode) || names.length === 0 ? words.category : undefined;
  return prize ?? league ?? names.find((text) => !isTeamClue(clueOf(bare(text)))) ?? names[0];
}

/** By its head word, which is first in Spanish and last in English. "EuroLeague Rising Star" is no league. */
function namesCompetition(title: string): boolean {
  if (/\b(?:trophy|medal|trofeo|medalla)\b/i.test(title)) return false;
  const [first = '', ...others] = title.split(' ');
  const isPrize = (words: string): boolean => isPrizeClue(clueOf(words));
  return (isPrize(first) && !/league$/i.test(first)) || isPrize(`the ${others.at(-1) ?? first}`);
}

/** `said` is a result in words; `rest` is the text beside the name. */
function resultOf(
  title: string,
  rest: string[],
  said: TrophyResult | undefined,
  section: Section,
): { result: TrophyResult; isSure: boolean } {
  const words = foldInPlace([title, ...rest].join(' '));
  const isPicked = !said && PICKED_TEAM.test(foldInPlace(title));
  const isAward = [title, ...rest].some((text) => clueOf(text) === 'individual');
  if (section.result === 'individual' || said === 'individual' || isPicked || isAward) {
    const isPlacing = said !== undefined && said !== 'champion' && said !== 'individual';
    // A list of awards may hold a team's cup too.
    const isCup = !isPicked && !isAward && TEAM_CUP.test(foldInPlace(title));
    return {
      result: isPlacing ? said : 'individual',
      isSure: !isPlacing && !isCup && !ALSO_RAN.test(words.replace(/\w+ anniversary/, '')),
    };
  }
  const result = said ?? section.result ?? 'champion';
  if (!said && section.mixed && !namesCompetition(title)) return { result: 'individual', isSure: false };
  const isGainsaid = rest.some((text) => (splitResult(text).result ?? result) !== result);
  const fellShort = !said && (section.tookPart || FELL_SHORT.test(words) || ALSO_RAN.test(words));
  // Where no word says so, only what is written as a competition's name was won.
  const isNamed = Boolean(said) || namesCompetition(title) || isWrittenAsName(title);
  return { result, isSure: isNamed && !isGainsaid && !fellShort };
}

export function trophyOf(statement: Statement, section: Section): Meaning {
  const { names, fields, notes, words, seasons } = statement;
  const text = pickText(statement);
  const { name: title, club: namedClub } = splitClub(text ?? '');
  const others = names.filter((other) => other !== text);
  const wonWith = fields.wonWith ?? namedClub ?? others.find((other) => clueOf(other) === 'club');
  const rest = [...notes, ...others.filter((other) => other !== wonWith)];

  // "Campeón de goleo" is an award's whole name.
  const split = clueOf(title) === 'individual' ? { name: title } : splitResult(title);
  const said = fields.result ?? split.result;
  const { result, isSure } = resultOf(title, rest, said, section);
  const name = result === 'individual' ? title : (without(split.name, OF_THE_SEASON) ?? split.name);
  // "Campeón Apertura 2021" names the tournament by its season, and "Ascenso" is its own name.
  const tournament = /apertura|clausura/i.exec(seasons[0] ?? '')?.[0];
  const implied =
    result === 'promotion' ? words.result : (said ?? section.kind === 'trophy') ? tournament : undefined;
  const isClubsName = isTeamClue(clueOf(title)) && !split.result;
  return {
    kind: 'trophy',
    name: name || implied,
    result,
    wonWith,
    categoryCode: text === words.category ? undefined : fields.categoryCode,
    notes: rest,
    doubt: !isSure ? DOUBTS.result : isClubsName ? DOUBTS.whichName : undefined,
  };
}

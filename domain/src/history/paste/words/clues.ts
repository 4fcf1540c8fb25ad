import { lookUp, remembering, termKey } from '../text';
import { isNationalSide } from './places';

const containing = (words: string): string => `(?:.* )?(?:${words})(?: .*)?`;

export const INITIALS =
  'fc|cf|cd|ud|sd|cb|cv|ad|ac|sc|rc|rcd|ce|ue|ca|cp|bm|fs|fsf|hc|ch|cfs|cff|ef|efb|afc|cdb|cde|sad|bc|bk|sk|fk|if|sv';
const CLUB_WORDS =
  'club|clube|deportiv[oa]|atletico?|athletic|real|racing|sporting|union|united|city|town|rovers|wanderers|balompie|basquet|basket|voley|volei|balonmano|handbol|escuela de futbol|academia|academy|agrupacion|sociedad|pena|gimnastica?|juventud';
const CUP_WORDS =
  'copas?|supercopas?|recopa|trofeos?|campeonatos?|torneos?|eurocopa|europeo|eurobasket|euroliga|mundial|mundialito|olimpiadas?|juegos|universiada|medallas?|campeon de campeones|coupe|coppa|supercoppa|taca|champions league';
const INDIVIDUAL_WORDS = [
  'mvp|mip|pichichi|zamora de .+|trofeo zamora|premios?|galardon|distincion|insignia|awards?|(?:hall|ring) of (?:fame|honou?r)|salon de la fama|contest|concurso de \\w+|home run derby',
  'maxim[oa] \\w+|mejor(?:es)? \\w+|lider (?:de|en) \\w+|campeona? (?:de )?(?:goleo|bateo|goleador)|menos golead[oa]|mas valios[oa]',
  '(?:bota|botin|balon|guante) de (?:oro|plata|bronce)|(?:golden|gold|silver|bronze) (?:boot|shoe|ball|glove|slugger|boy)|ballon d or',
  '(?:once|quinteto|equipo|siete|sexteto) (?:ideal|de (?:oro|plata))|del (?:ano|mes|partido)|(?:jugadora?|entrenadora?|novat[oa]|gol) (?:revelacion|de la \\w+|del torneo)|revelacion|juego de estrellas',
  '(?:top|leading) (?:goal ?)?scorer|best \\w+|most \\w+ player|of the (?:year|season|month|week|tournament|match)|all (?:stars?|pro|american?|rookie|defensive)|all \\w+ (?:first|second|third) team|(?:first|second|third|1st|2nd) team all|(?<![a-z]{4} )pro bowls?|(?:scoring|rushing|batting|rebounding|assists|steals|blocks) (?:champ(?:ion)?|title)|leader',
].join('|');
const QUALIFICATION_WORDS = [
  '(?:doble )?grado (?:en|medio|superior|universitario)|graduad[oa]|licenciatura|licenciad[oa]|diplomatura|diplomad[oa]|diploma|master (?:en|de|in|of|s|universitario|oficial|profesional)|maestria|doctorado|pos?t?grado|bachillerato|especialidad en|expert[oa] (?:universitari[oa] )?en|ciclo formativo',
  'licencia|licen[cs]e|carnet|carne de|certificado|certificacion|certificate|certification|curso|course|titulo (?:de|nacional de|superior de) (?:entrenador|tecnico|monitor|director)\\w*|tecnic[oa] (?:deportiv[oa]|superior)|entrenadora? (?:nacional|superior)',
  'uefa (?:[abc]|pro)|nivel (?:[0-3]|i{1,3})|level [1-5]|tafad|tseas|cafyd|inef|endit|degree|bachelor|[bm]sc (?:in|en|of|hons|sports?|\\w+ science)|phd|mba',
].join('|');

const clueNamed = lookUp({
  qualification: containing(QUALIFICATION_WORDS),
  individual: containing(INDIVIDUAL_WORDS),
  // "Mundial FC" is a club, and "Trofeo CD Ribera" a trophy.
  initials: `(?:${INITIALS}) (?!(?:\\w+ )*(?:cup|league|trophy|championship)$).+|.+ (?:${INITIALS})(?: [abc])?|liga deportiva .+`,
  trophy: `${containing(CUP_WORDS)}|.+ (?:(?:super)?cups?|trophy|championships?|tournament|shield|medal|bowl|games|olympics|pokal|series|title)(?: .*)?|ascensos? .+|promotion .+`,
  selection: 'seleccion .+|seleccio .+|combinado .+|.+ national (?:\\w+ )?team(?: .+)?',
  league: containing(
    '\\w*liga(?:s|en)?|lliga|\\w*league|ligue|\\w*divis(?:ion|jon|ie|ao)|serie [a-d]|\\w+(?:serien|deild|svenskan|ettan|klasa)|conference|premiership|playoffs?',
  ),
  school: containing(
    'universi(?:dad|ty|tat)|facultad|instituto|institute|college|colegio|school|ies|escuela(?! de futbol| deportiva)|federacion?|federation|rfef|fmf|cenafe',
  ),
  club: containing(`${INITIALS}|${CLUB_WORDS}`),
});

export type Clue = 'qualification' | 'individual' | 'trophy' | 'selection' | 'league' | 'school' | 'club';

/** "C.D. Ribera" has the words of "CD Ribera". */
export const joinedInitials = (name: string): string => termKey(name).replace(/\b([a-z]) (?=[a-z]\b)/g, '$1');

/** What a name alone suggests that it names. */
export const clueOf = (name: string | undefined): Clue | undefined => (name ? clueIn(name) : undefined);

const clueIn = remembering((name): Clue | undefined => {
  const clue = clueNamed(name.includes('.') ? joinedInitials(name) : name);
  if (clue) return clue === 'initials' ? 'club' : clue;
  return isNationalSide(name) ? 'selection' : undefined;
});

export const isTeamClue = (clue: Clue | undefined): boolean => clue === 'club' || clue === 'selection';

export const isPrizeClue = (clue: Clue | undefined): boolean =>
  clue === 'trophy' || clue === 'individual' || clue === 'league';

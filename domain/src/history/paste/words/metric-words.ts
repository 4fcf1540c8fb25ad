import type { Sport } from '../../../catalog/enums';
import { catalogOf, findTerm, type Metric } from '../../../catalog/sports';
import type { Figure } from '../statement';
import { lookUp, termKey } from '../text';

/** Short labels, by the metric's code. Each sport takes those that it has. */
const codeNamed = lookUp({
  played:
    'pj|partidos?|part|p j|pld|apps?|appearances|games?|matches|caps|gp|mp|jj|juegos|encuentros|apariciones',
  starts: 'pt|tit|titular(?:idades)?|gs|starts',
  minutes: 'min(?:s|utos|utes)?',
  goals: 'gol(?:es)?(?: marcados| anotados)?|gls|goals?|tantos',
  assists: 'asist(?:encias?)?|as|ast|assists?',
  points: 'pts|ptos|puntos|points',
  rebounds: 'rebs?|trb|rebotes|rebounds',
  steals: 'rob(?:os)?|stl|steals',
  efficiency: 'val|valoracion|pir|eff',
  minutes_per_game: 'mpg|mpp',
  points_per_game: 'ppg|ppp',
  rebounds_per_game: 'rpg|rpp',
  assists_per_game: 'apg',
  steals_per_game: 'spg',
  field_goal_percentage: '(?:fg|tc) pct|pct (?:fg|tc)',
  three_point_percentage: '(?:3p|3pt|t3) pct|pct (?:3p|t3)',
  free_throw_percentage: '(?:ft|tl|t1) pct|pct (?:ft|tl|t1)',
  yellow_cards: 'ta|amarillas|yc',
  red_cards: 'tr|rojas|rc',
  goals_conceded: 'gc|ga|goles (?:en contra|encajados)|encajados',
  clean_sheets: 'cs|imbatid[oa]',
  sets_played: 'sets',
  blocks: 'bloqueos|blocks',
  batting_average: 'avg|ba|pro|prom',
  on_base_plus_slugging: 'ops',
  home_runs: 'hr|jonrones|cuadrangulares|home runs',
  runs_batted_in: 'rbi|cp|ci|carreras (?:producidas|impulsadas)',
  stolen_bases: 'sb|br',
  innings_pitched: 'ip|il',
  earned_run_average: 'era|pcl|efe|efectividad',
  strikeouts: 'so|k|ponches|strikeouts',
  touchdowns: 'tds?',
  tackles: 'tacleadas|placajes|tkl|comb',
  sacks: 'sck|sk|sacks?|capturas',
  interceptions: 'int|intercepciones|interceptions',
  completion_percentage: '(?:cmp|comp) pct',
  oneLetter: '[gjpa]',
});

const PITCHING = ['innings_pitched', 'earned_run_average'];
const BATTING = ['batting_average', 'on_base_plus_slugging', 'home_runs', 'runs_batted_in', 'stolen_bases'];

export type MetricColumn = Omit<Figure, 'text'>;

const spelled = (label: string): string => label.replace('%', ' pct ');

/** Whether a column's label is a figure's in some sport. */
export const namesFigure = (label: string): boolean => codeNamed(spelled(label)) !== undefined;

export const namesGames = (label: string): boolean => codeNamed(label) === 'played' || label === 'G';

const labelsBySport = new Map<Sport, Map<string, Metric>>();

function labelledMetric(label: string, sport: Sport): Metric | undefined {
  let labels = labelsBySport.get(sport);
  if (!labels) {
    const named = catalogOf(sport).metrics.flatMap((metric) =>
      [metric.es, metric.esMX ?? metric.es, metric.en].map((name) => [termKey(name), metric] as const),
    );
    labelsBySport.set(sport, (labels = new Map(named)));
  }
  return labels.get(termKey(label));
}

export function metricNamed(label: string, sport: Sport): MetricColumn | undefined {
  const labelled = labelledMetric(label, sport);
  if (labelled) return { metric: labelled };
  const code = codeNamed(spelled(label));
  if (!code) return undefined;
  const { metrics } = catalogOf(sport);
  const codes = code === 'played' ? ['matches_played', 'games_played'] : [code, `${code}_played`];
  const metric = metrics.find((each) => codes.includes(each.code));
  const average = findTerm(metrics, `${code}_per_game`);
  return metric ? { metric } : average && { metric: average, mayBeTotal: true };
}

/** The metric of each label of a header, where the labels around it leave no doubt. */
export function metricsNamed(labels: string[], sport: Sport): (MetricColumn | undefined)[] {
  const named = labels.map((label) => metricNamed(label, sport));
  const has = (...codes: string[]): boolean =>
    named.some((column) => column && codes.includes(column.metric.code));
  const letters = labels.map(termKey);
  // Won, drawn and lost are a team's record, not a player's figures, unless his starts are counted too.
  const isRecord = ['w', 'e', 'pg'].some((letter) => letters.includes(letter));
  if (isRecord && sport !== 'baseball' && !letters.includes('gs')) return [];
  const scoresGoals = Boolean(metricNamed('goles', sport));
  const meaningOf: Record<string, string | undefined> = {
    j: 'pj',
    p: has('matches_played', 'games_played') ? undefined : 'pj',
    g: scoresGoals ? 'goles' : has('games_played') ? undefined : 'pj',
    a: scoresGoals ? 'asistencias' : undefined,
  };
  return named.map((column, index) => {
    const letter = letters[index] ?? '';
    if (!column) return letter.length === 1 ? metricNamed(meaningOf[letter] ?? '', sport) : undefined;
    if (labelledMetric(labels[index] ?? '', sport)) return column;
    // A pitcher's home runs were hit off him, and a passer's sacks and interceptions were suffered.
    const { code } = column.metric;
    if (BATTING.includes(code) && has(...PITCHING)) return undefined;
    if (code === 'strikeouts' && !has(...PITCHING)) return undefined;
    return (code === 'sacks' || code === 'interceptions') && !has('tackles') ? undefined : column;
  });
}

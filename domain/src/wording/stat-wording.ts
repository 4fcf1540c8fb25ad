import type { Sport } from '../catalog/enums';
import { catalogOf, findTerm } from '../catalog/sports';
import type { StatLine } from '../history/replies';
import { CAREER_WORDS } from './career-words';
import { catalogLabels } from './catalog-labels';
import { dotted, tagOf, textsIn, type Locale } from './locale';

export interface StatWording {
  /** The season, and the sport if it is not the profile's. */
  title: (line: StatLine, profileSport: Sport) => string;
  figures: (line: StatLine) => { label: string; value: string; unit: string }[];
  /** A metric's name as it reads after its figure: "12 goles", "310 cm alcance de remate". */
  afterFigure: (label: string, unit: string) => string;
}

/** Other units are in the metric's name already. */
const SPOKEN_UNITS = ['cm', 'mph', 's'];

export function statWording(locale: Locale): StatWording {
  const t = textsIn(CAREER_WORDS, locale);
  const labels = catalogLabels(locale);
  const tag = tagOf(locale);
  return {
    title: ({ season, sport }, profileSport) =>
      dotted(season ?? t('wholeSpell'), sport !== profileSport && labels.sport(sport)),
    figures: ({ sport, values }) =>
      values.flatMap(({ metricCode, value }) => {
        const metric = findTerm(catalogOf(sport).metrics, metricCode);
        return metric
          ? { label: labels.term(metric), value: value.toLocaleString(tag), unit: metric.unit }
          : [];
      }),
    afterFigure: (label, unit) =>
      (SPOKEN_UNITS.includes(unit) ? `${unit} ` : '') +
      label.replace(/^\p{Lu}(?=\p{Ll})/u, (first) => first.toLowerCase()),
  };
}

import type { Sport } from '../catalog/enums';
import { catalogOf, findTerm } from '../catalog/sports';
import type { StatLine } from '../history/replies';
import { CAREER_WORDS } from './career-words';
import { catalogLabels } from './catalog-labels';
import { dotted, tagOf, textsIn, type Locale } from './locale';

export interface StatWording {
  /** The season, and the sport if it is not the profile's. */
  title: (line: StatLine, profileSport: Sport) => string;
  /** `inShort` is the value with its unit, unless the label says that already. */
  figures: (line: StatLine) => { label: string; value: string; unit: string; inShort: string }[];
}

const UNITS_IN_NAMES = ['', 'min', 'yd'];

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
        if (!metric) return [];
        const { unit } = metric;
        const figure = value.toLocaleString(tag);
        const inShort = UNITS_IN_NAMES.includes(unit) ? figure : `${figure}\u00A0${unit}`;
        return { label: labels.term(metric), value: figure, unit, inShort };
      }),
  };
}

import type { Sport } from '@cantera/domain/catalog/enums';
import { catalogOf, findTerm } from '@cantera/domain/catalog/sports';
import type { StatLine } from '@cantera/domain/history/replies';
import { useCareerTexts } from '../i18n/career';
import { dotted } from '../utils/text';
import { useCatalog } from './useCatalog';
import { useLocale } from './useLocale';

interface StatWording {
  /** The season, and the sport if it is not the profile's. */
  title: (line: StatLine, profileSport: Sport) => string;
  figures: (line: StatLine) => { label: string; value: string; unit: string }[];
  /** A metric's name as it reads after its figure: "12 goles", "310 cm alcance de remate". */
  afterFigure: (label: string, unit: string) => string;
}

/** Other units are in the metric's name already. */
const SPOKEN_UNITS = ['cm', 'mph', 's'];

export function useStatWording(): StatWording {
  const t = useCareerTexts();
  const labels = useCatalog();
  const { tag } = useLocale();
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

import type { ProfileDetails } from '@cantera/domain/profiles/replies';
import type { ReactElement } from 'react';
import { useProfileTexts } from '../../i18n/profile';
import { useSportTexts } from '../../i18n/sport';
import { FigureStrip } from '../ui/FigureStrip';

/** Age, height and side. An age alone is in the header instead. */
export function Vitals({ profile }: { profile: ProfileDetails }): ReactElement | null {
  const t = useProfileTexts();
  const terms = useSportTexts();
  const { age, heightCm, dominantSide } = profile;
  if (!hasVitals(profile)) return null;
  const figures = [
    { label: terms('age'), value: age },
    { label: t('height'), value: heightCm && t('centimetres', { count: heightCm }) },
    { label: t('dominantSide'), value: dominantSide && terms(dominantSide) },
  ];
  return <FigureStrip figures={figures.flatMap(({ label, value }) => (value ? { label, value } : []))} />;
}

export const hasVitals = ({ heightCm, dominantSide }: ProfileDetails): boolean =>
  Boolean(heightCm ?? dominantSide);

import { seasonFormsOf, seasonOn } from '@cantera/domain/history/seasons';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { SeasonStatsForm } from '../../components/history/SeasonStatsForm';
import { bySeason } from '../../components/history/timeline-rows';
import { WaitingScreen } from '../../components/history/WaitingScreen';
import { statsQuery, useEntryOwner } from '../../hooks/useHistory';
import { useMe } from '../../hooks/useMe';
import { useCareerTexts } from '../../i18n/career';
import type { ScreenProps } from '../../navigation/types';

export default function SeasonStatsScreen({ route: { params } }: ScreenProps<'SeasonStats'>): ReactElement {
  const t = useCareerTexts();
  const me = useMe();
  const { today } = useEntryOwner();
  const stats = useQuery(statsQuery);
  if (!stats.data) return <WaitingScreen title={t('stats')} query={stats} />;
  const seasons = bySeason(stats.data.items);
  const edited = seasons.find(({ season, sport }) => season === params?.season && sport === params.sport);
  return (
    <SeasonStatsForm
      seasons={seasons}
      edited={edited}
      sport={edited?.sport ?? me.sport}
      season={edited?.season ?? seasonOn(today, seasonFormsOf(me.sport, me.country)[0])}
    />
  );
}

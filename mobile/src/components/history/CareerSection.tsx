import type { ProfilePage } from '@cantera/domain/profiles/replies';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMe } from '../../hooks/useMe';
import { useCareerTexts } from '../../i18n/career';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/Layout';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { CareerShortcuts } from './CareerShortcuts';
import { ClubMembers } from './ClubMembers';
import { MarksLegend } from './Marks';
import { ShownInSteps } from './ShownInSteps';
import { isQualification, timelineLines } from '@cantera/domain/history/timeline-lines';
import { TimelineRow } from './TimelineRow';
import { TrophyCabinet } from './TrophyCabinet';

interface Props {
  profile: ProfilePage;
  own: boolean;
}

function EditButton({ label }: { label: string }): ReactElement {
  const navigation = useNavigation();
  return <IconButton icon="pencil" label={label} onPress={() => navigation.navigate('HistoryEditor')} />;
}

function PersonCareer({ profile: { history, stats, sport }, own }: Props): ReactElement {
  const t = useCareerTexts();
  const navigation = useNavigation();
  const lines = useMemo(
    () =>
      timelineLines(
        history.filter((entry) => !isQualification(entry)),
        stats,
      ),
    [history, stats],
  );
  return (
    <Column>
      <Panel title={t('career')} action={own && history.length > 0 && <EditButton label={t('editCareer')} />}>
        {lines.length === 0 && (
          <Text variant="small" ink="muted">
            {t(own ? 'emptyCareerHint' : 'nothingYet')}
          </Text>
        )}
        {own && <CareerShortcuts />}
        {lines.length > 0 && (
          <ShownInSteps items={lines} first={15}>
            {(shown) => (
              <View>
                {shown.map((line) => {
                  const club = line.entry?.kind === 'club' && line.entry.club;
                  return (
                    <TimelineRow
                      key={line.id}
                      line={line}
                      profileSport={sport}
                      own={own}
                      last={line === lines.at(-1)}
                      onPress={
                        club ? () => navigation.navigate('Profile', { username: club.username }) : undefined
                      }
                    />
                  );
                })}
              </View>
            )}
          </ShownInSteps>
        )}
        {lines.some(({ entry }) => entry) && <MarksLegend />}
      </Panel>
      {history.some(({ kind }) => kind === 'trophy') && (
        <Panel title={t('cabinet')}>
          <TrophyCabinet entries={history} />
        </Panel>
      )}
    </Column>
  );
}

function ClubCareer({ profile: { id, history }, own }: Props): ReactElement {
  const t = useCareerTexts();
  const filled = history.length > 0;
  return (
    <Column>
      {(filled || own) && (
        <Panel title={t('cabinet')} action={own && filled && <EditButton label={t('editCabinet')} />}>
          {filled ? (
            <TrophyCabinet notes entries={history} />
          ) : (
            <Text variant="small" ink="muted">
              {t('emptyCabinetHint')}
            </Text>
          )}
          {own && <CareerShortcuts />}
          {filled && <MarksLegend />}
        </Panel>
      )}
      <ClubMembers clubId={id} />
    </Column>
  );
}

/** Timeline, trophies and stats on a profile; a club's cabinet and members. */
export function CareerSection({ profile }: { profile: ProfilePage }): ReactElement {
  const Career = profile.accountType === 'club' ? ClubCareer : PersonCareer;
  return <Career profile={profile} own={useMe().id === profile.id} />;
}

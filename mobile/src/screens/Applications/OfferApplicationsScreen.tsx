import { DECISIONS_MAX } from '@cantera/domain/applications/limits';
import type { ReceivedApplication, ReceivedApplicationsPage } from '@cantera/domain/applications/replies';
import { APPLICATION_STATUSES, type ApplicationStatus } from '@cantera/domain/applications/statuses';
import type { ApplicationCounts, OfferSummary } from '@cantera/domain/offers/replies';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AllApplicantsChoice } from '../../components/applications/ApplicantChoice';
import { ApplicantPanel } from '../../components/applications/ApplicantPanel';
import { ApplicantRow } from '../../components/applications/ApplicantRow';
import { Attendance } from '../../components/applications/ApplicantStanding';
import { ReceivedHeader } from '../../components/applications/ReceivedHeader';
import { SelectionBar } from '../../components/applications/SelectionBar';
import { useOfferTools } from '../../components/applications/useOfferTools';
import { ComparisonTable } from '../../components/comparison/ComparisonTable';
import { SidePane } from '../../components/comparison/SidePane';
import { Screen } from '../../components/layout/Screen';
import { FindCandidatesButton } from '../../components/offers/FindCandidatesButton';
import { FitTags } from '../../components/offers/FitTags';
import { OpensLeft } from '../../components/plans/OpensLeft';
import { Button } from '../../components/ui/Button';
import { ChipTabs } from '../../components/ui/ChipTabs';
import { IconButton } from '../../components/ui/IconButton';
import { Column } from '../../components/ui/Layout';
import { Loaded, showableData } from '../../components/ui/Loaded';
import { MenuButton } from '../../components/ui/MenuButton';
import { NothingHere } from '../../components/ui/NothingHere';
import { PagedList } from '../../components/ui/PagedList';
import { Skeleton } from '../../components/ui/Skeleton';
import { useReceivedApplications } from '../../hooks/useApplications';
import { useIsWide } from '../../hooks/useIsWide';
import { useOfferWording } from '../../hooks/useOfferWording';
import type { Pages } from '../../hooks/usePages';
import { useSelection } from '../../hooks/useSelection';
import { useApplicationTexts } from '../../i18n/applications';
import { useCommonTexts } from '../../i18n/common';
import type { ScreenProps } from '../../navigation/types';
import { space, TOUCH_TARGET } from '../../theme';

interface Props {
  query: Pages<ReceivedApplication, ReceivedApplicationsPage>;
  offer: OfferSummary;
  counts: ApplicationCounts;
  status: ApplicationStatus;
  onStatus: (status: ApplicationStatus) => void;
}

function Applicants({ query, offer, counts, status, onStatus }: Props): ReactElement {
  const t = useApplicationTexts();
  const common = useCommonTexts();
  const wording = useOfferWording();
  const isWide = useIsWide();
  const tools = useOfferTools(offer, counts);
  const pages = query.isPlaceholderData ? [] : (query.data?.pages ?? []);
  const selection = useSelection(
    pages.flatMap(({ items }) => items),
    query.listKey,
    DECISIONS_MAX,
  );

  const tabs = APPLICATION_STATUSES.map((value) => ({
    value,
    label: `${t(`tab-${value}`)} ${counts[value]}`,
  }));
  const attendance = counts.trial > 0 && pages[0]?.attendance;
  const coming = attendance && <Attendance counts={attendance} />;
  const findMore = <FindCandidatesButton compact={isWide} offer={offer} />;
  const empty = (
    <NothingHere icon="people-outline" title={t(`empty-${status}`)} hint={t('emptyHint')}>
      {!isWide && findMore}
    </NothingHere>
  );
  const table = (
    <ComparisonTable
      label={t(`tab-${status}`)}
      query={query}
      choice={<AllApplicantsChoice selection={selection} total={counts[status]} />}
      actions={1}
      renderItem={(application) => (
        <ApplicantRow application={application} offer={offer} selection={selection} />
      )}
      empty={empty}
    />
  );
  const panels = (
    <PagedList
      spaced
      query={query}
      header={
        <Column gap="sm" style={styles.above}>
          {tools.reminder}
          {coming}
          <OpensLeft />
          <View style={styles.all}>
            <AllApplicantsChoice showLabel selection={selection} total={counts[status]} />
          </View>
        </Column>
      }
      renderItem={(application) => (
        <ApplicantPanel application={application} offer={offer} selection={selection} />
      )}
      footer={<View style={styles.more}>{findMore}</View>}
      empty={empty}
    />
  );
  const list = (
    <>
      <ChipTabs options={tabs} value={status} onChange={onStatus} />
      {query.isPlaceholderData ? <Skeleton rows={3} /> : isWide ? table : panels}
      <SelectionBar offer={offer} selection={selection} />
    </>
  );
  const pane = (
    <>
      <ReceivedHeader flush offer={offer} />
      <FitTags offer={offer} fit={null} />
      {tools.reminder}
      {coming}
      <OpensLeft />
      {findMore}
      {[tools.edit, ...tools.others].map(
        (action) => action && <Button key={action.label} compact variant="secondary" {...action} />,
      )}
    </>
  );
  return (
    <Screen
      wide={isWide}
      title={common('applicationsTab')}
      actions={
        !isWide && (
          <>
            {tools.edit && <IconButton {...tools.edit} />}
            <MenuButton title={wording.title(offer)} actions={tools.others} />
          </>
        )
      }
    >
      {!isWide && <ReceivedHeader offer={offer} />}
      {isWide ? <SidePane pane={pane}>{list}</SidePane> : list}
      {tools.sheet}
    </Screen>
  );
}

export default function OfferApplicationsScreen({
  route,
  navigation,
}: ScreenProps<'OfferApplications'>): ReactElement {
  const common = useCommonTexts();
  const isWide = useIsWide();
  const status = APPLICATION_STATUSES.find((known) => known === route.params.status) ?? 'submitted';
  const query = useReceivedApplications(route.params.offerId, status);
  const { offer, counts } = showableData(query)?.pages[0] ?? {};
  if (offer && counts) {
    const onStatus = (next: ApplicationStatus): void => navigation.setParams({ status: next });
    return <Applicants {...{ query, offer, counts, status, onStatus }} />;
  }
  return (
    <Screen wide={isWide} title={common('applicationsTab')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  above: { paddingHorizontal: space.md, paddingTop: space.sm },
  // It keeps its room when the last one is decided, so that the rows do not move.
  all: { minHeight: TOUCH_TARGET, alignItems: 'flex-end', marginBottom: -space.sm },
  more: { padding: space.md },
});

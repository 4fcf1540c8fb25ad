import { APPLICATION_STATUSES, type ApplicationStatus } from '@cantera/domain/applications/statuses';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ApplicantPanel } from '../../components/applications/ApplicantPanel';
import { ReceivedHeader } from '../../components/applications/ReceivedHeader';
import { Screen } from '../../components/layout/Screen';
import { FindCandidatesButton } from '../../components/offers/FindCandidatesButton';
import { OpensLeft } from '../../components/plans/OpensLeft';
import { ChipTabs } from '../../components/ui/ChipTabs';
import { NothingHere } from '../../components/ui/NothingHere';
import { IconButton } from '../../components/ui/IconButton';
import { Loaded, showableData } from '../../components/ui/Loaded';
import { PagedList } from '../../components/ui/PagedList';
import { Skeleton } from '../../components/ui/Skeleton';
import { useReceivedApplications } from '../../hooks/useApplications';
import { useApplicationTexts } from '../../i18n/applications';
import { useCommonTexts } from '../../i18n/common';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme';

export default function OfferApplicationsScreen({ route }: ScreenProps<'OfferApplications'>): ReactElement {
  const { offerId } = route.params;
  const t = useApplicationTexts();
  const common = useCommonTexts();
  const navigation = useNavigation();
  const [status, setStatus] = useState<ApplicationStatus>('submitted');
  const query = useReceivedApplications(offerId, status);
  const { offer, counts } = showableData(query)?.pages[0] ?? {};
  if (!offer || !counts) {
    return (
      <Screen title={common('applicationsTab')}>
        <Loaded query={query}>{() => null}</Loaded>
      </Screen>
    );
  }

  const edit = (): void => navigation.navigate('OfferEditor', { offerId });
  const tabs = APPLICATION_STATUSES.map((value) => ({
    value,
    label: `${t(`tab-${value}`)} ${counts[value]}`,
  }));
  const findMore = <FindCandidatesButton offer={offer} />;
  return (
    <Screen
      title={common('applicationsTab')}
      actions={!offer.deleted && <IconButton icon="create-outline" label={common('edit')} onPress={edit} />}
    >
      <ReceivedHeader offer={offer} />
      <ChipTabs options={tabs} value={status} onChange={setStatus} />
      {query.isPlaceholderData ? (
        <Skeleton rows={3} />
      ) : (
        <PagedList
          spaced
          query={query}
          header={
            <View style={styles.allowance}>
              <OpensLeft />
            </View>
          }
          renderItem={(application) => <ApplicantPanel application={application} offer={offer} />}
          footer={<View style={styles.more}>{findMore}</View>}
          empty={
            <NothingHere icon="people-outline" title={t(`empty-${status}`)} hint={t('emptyHint')}>
              {findMore}
            </NothingHere>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  allowance: { paddingHorizontal: space.md, paddingTop: space.sm },
  more: { padding: space.md },
});

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RequestCard } from '../../components/history/RequestCard';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { ChipTabs } from '../../components/ui/ChipTabs';
import { NothingHere } from '../../components/ui/NothingHere';
import { Notice } from '../../components/ui/Notice';
import { PagedList } from '../../components/ui/PagedList';
import { useRequests } from '../../hooks/useHistoryReview';
import { useMe } from '../../hooks/useMe';
import { useCareerTexts } from '../../i18n/career';
import { useReviewTexts } from '../../i18n/history-review';
import { space } from '../../theme';

const TABS = ['pending', 'confirmed', 'declined'] as const;

export default function ConfirmationQueueScreen(): ReactElement {
  const t = useReviewTexts();
  const career = useCareerTexts();
  const navigation = useNavigation();
  const { verified } = useMe();
  const [tab, setTab] = useState<(typeof TABS)[number]>('pending');
  const requests = useRequests(tab);
  const unverified = (
    <View style={styles.notice}>
      <Notice tone="warning" message={t('unverified')}>
        <Button compact label={t('verify')} onPress={() => navigation.navigate('Verification')} />
      </Notice>
    </View>
  );
  return (
    <Screen title={career('confirmations')}>
      <ChipTabs options={TABS.map((value) => ({ value, label: t(value) }))} value={tab} onChange={setTab} />
      <PagedList
        spaced
        query={requests}
        header={verified ? undefined : unverified}
        renderItem={(request) => <RequestCard request={request} />}
        empty={
          <NothingHere icon="shield-checkmark-outline" title={t('noRequests')} hint={t('noRequestsHint')} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: space.md, paddingTop: 12 } });

import { useNavigation } from '@react-navigation/native';
import type { OfferShelf } from '@cantera/domain/offers/statuses';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClubOfferPanel } from '../../components/applications/ClubOfferPanel';
import { Screen } from '../../components/layout/Screen';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { Button } from '../../components/ui/Button';
import { ChipTabs } from '../../components/ui/ChipTabs';
import { NothingHere } from '../../components/ui/NothingHere';
import { Notice } from '../../components/ui/Notice';
import { PagedList } from '../../components/ui/PagedList';
import { Tag } from '../../components/ui/Tag';
import { WatchlistButton } from '../../components/watchlist/WatchlistButton';
import { useClubOffers } from '../../hooks/useOffers';
import { useApplicationTexts } from '../../i18n/applications';
import { useCommonTexts } from '../../i18n/common';
import { useSubscriptionTexts } from '../../i18n/subscription';
import { space } from '../../theme';

const SHELVES: (OfferShelf | 'all')[] = ['all', 'open', 'draft', 'closed', 'deleted'];

export default function ClubOffersScreen(): ReactElement {
  const t = useApplicationTexts();
  const plans = useSubscriptionTexts();
  const common = useCommonTexts();
  const navigation = useNavigation();
  const [shelf, setShelf] = useState<OfferShelf | 'all'>('all');
  const query = useClubOffers(shelf === 'all' ? undefined : shelf);
  const { openCount = 0, openCap } = query.data?.pages[0] ?? {};

  const allowance = openCap ? (
    <View style={styles.allowance}>
      {openCount > openCap ? (
        <Notice tone="warning" message={plans('overCap', { open: openCount, cap: openCap })} />
      ) : (
        <Tag
          icon="megaphone-outline"
          tone={openCount >= openCap ? 'warning' : 'neutral'}
          label={t('openOfCap', { open: openCount, cap: openCap })}
        />
      )}
    </View>
  ) : undefined;
  const emptyText = shelf === 'all' ? 'noOffers' : 'emptyShelf';
  return (
    <Screen
      title={common('applicationsTab')}
      actions={
        <>
          <WatchlistButton />
          <NotificationBell />
        </>
      }
      footer={<Button icon="add" label={t('newOffer')} onPress={() => navigation.navigate('OfferEditor')} />}
    >
      <ChipTabs
        options={SHELVES.map((value) => ({ value, label: t(`shelf-${value}`) }))}
        value={shelf}
        onChange={setShelf}
      />
      <PagedList
        spaced
        query={query}
        header={allowance}
        renderItem={(offer) => <ClubOfferPanel offer={offer} />}
        empty={<NothingHere icon="clipboard-outline" title={t(emptyText)} hint={t(`${emptyText}Hint`)} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ allowance: { paddingHorizontal: space.md, paddingTop: space.sm } });

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { hasMap } from '../../components/map/has-map';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { NoOffers } from '../../components/offers/NoOffers';
import { OfferFilterSheet } from '../../components/offers/OfferFilterSheet';
import { OfferPanel } from '../../components/offers/OfferPanel';
import { OfferSearchBar } from '../../components/offers/OfferSearchBar';
import { OffersMap } from '../../components/offers/OffersMap';
import { OpensLeft } from '../../components/plans/OpensLeft';
import { Chip } from '../../components/ui/Chip';
import { IconButton } from '../../components/ui/IconButton';
import { PagedList } from '../../components/ui/PagedList';
import { useOfferSearch } from '../../hooks/useOfferSearch';
import { useApplicationTexts } from '../../i18n/applications';
import { useCommonTexts } from '../../i18n/common';
import { useOfferTexts } from '../../i18n/offers';
import { space } from '../../theme';

export default function OffersScreen(): ReactElement {
  const t = useOfferTexts();
  const common = useCommonTexts();
  const applicationText = useApplicationTexts();
  const navigation = useNavigation();
  const search = useOfferSearch();
  const [onMap, setOnMap] = useState(false);
  const [filtering, setFiltering] = useState(false);
  const openFilters = (): void => setFiltering(true);

  const actions = (
    <>
      <IconButton icon="search" label={common('search')} onPress={() => navigation.navigate('Search')} />
      <IconButton
        icon="clipboard-outline"
        label={applicationText('mine')}
        onPress={() => navigation.navigate('MyApplications')}
      />
      <NotificationBell />
    </>
  );
  const viewSwitch = hasMap() && (
    <Chip
      icon={onMap ? 'list' : 'map-outline'}
      label={t(onMap ? 'showList' : 'showMap')}
      onPress={() => setOnMap(!onMap)}
    />
  );
  return (
    <Screen title={common('offersTab')} actions={actions}>
      <OfferSearchBar search={search} onOpenFilters={openFilters} trailing={viewSwitch} />
      {onMap && search.area ? (
        <OffersMap area={search.area} query={search.offers} />
      ) : (
        <PagedList
          spaced
          query={search.offers}
          header={
            <View style={styles.allowance}>
              <OpensLeft />
            </View>
          }
          renderItem={(offer) => <OfferPanel offer={offer} />}
          empty={<NoOffers search={search} onOpenFilters={openFilters} />}
        />
      )}
      {filtering && (
        <OfferFilterSheet
          filters={search.filters}
          onChange={search.setFilters}
          onClose={() => setFiltering(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ allowance: { paddingHorizontal: space.md, paddingTop: space.sm } });

import type { OfferCard } from '@cantera/domain/offers/replies';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useOfferWording } from '../../hooks/useOfferWording';
import type { Pages } from '../../hooks/usePages';
import { useMapTexts } from '../../i18n/map';
import { useOfferTexts } from '../../i18n/offers';
import { palette, space } from '../../theme';
import type { MapArea, MapPin } from '../map/map-props';
import { MapFrame } from '../map/MapFrame';
import { Loaded } from '../ui/Loaded';
import { Text } from '../ui/Text';
import { OfferPanel } from './OfferPanel';

const MOST_PAGES = 5;

const spotOf = ({ lat, lng }: OfferCard): string => `${lat},${lng}`;

/** The list's own offers as pins, one for each spot. A tap shows that spot's cards under the map. */
export function OffersMap({ area, query }: { area: MapArea; query: Pages<OfferCard> }): ReactElement {
  const t = useOfferTexts();
  const mapText = useMapTexts();
  const wording = useOfferWording();
  const [chosenSpot, setChosenSpot] = useState<string>();
  const pages = query.data?.pages ?? [];
  const offers = pages.flatMap(({ items }) => items);

  const { fetchNextPage } = query;
  const wantsMore = query.hasNextPage && !query.isFetching && !query.isError && pages.length < MOST_PAGES;
  useEffect(() => {
    if (wantsMore) void fetchNextPage();
  }, [wantsMore, pages.length, fetchNextPage]);

  const pins = new Map<string, MapPin>();
  for (const offer of offers) {
    const id = spotOf(offer);
    const count = (pins.get(id)?.count ?? 0) + 1;
    const label = count > 1 ? t('offersHere', { count }) : wording.title(offer);
    pins.set(id, { id, lat: offer.lat, lng: offer.lng, count, label, selected: id === chosenSpot });
  }
  const chosen = offers.filter((offer) => spotOf(offer) === chosenSpot);

  return (
    <Loaded query={query}>
      {() => (
        <View style={styles.fill}>
          <MapFrame
            use="screen"
            label={mapText('map')}
            area={area}
            pins={[...pins.values()]}
            onPinPress={setChosenSpot}
            onPress={() => setChosenSpot(undefined)}
            style={styles.fill}
          />
          {query.hasNextPage && pages.length >= MOST_PAGES && (
            <Text variant="caption" ink="muted" centered style={styles.partial}>
              {t('mapPartial', { count: offers.length })}
            </Text>
          )}
          {chosen.length > 0 && (
            <ScrollView key={chosenSpot} style={styles.drawer} contentContainerStyle={styles.cards}>
              {chosen.map((offer) => (
                <OfferPanel key={offer.id} offer={offer} />
              ))}
            </ScrollView>
          )}
        </View>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  partial: { padding: space.sm },
  drawer: { flexGrow: 0, maxHeight: '55%', backgroundColor: palette.ground },
  cards: { padding: 12, gap: 12 },
});

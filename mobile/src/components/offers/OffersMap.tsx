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

/** The list's own offers as pins. A tap shows a pin's cards under the map. */
export function OffersMap({ area, query }: { area: MapArea; query: Pages<OfferCard> }): ReactElement {
  const t = useOfferTexts();
  const mapText = useMapTexts();
  const wording = useOfferWording();
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const pages = query.data?.pages ?? [];
  const offers = pages.flatMap(({ items }) => items);

  const { fetchNextPage } = query;
  const wantsMore = query.hasNextPage && !query.isFetching && !query.isError && pages.length < MOST_PAGES;
  useEffect(() => {
    if (wantsMore) void fetchNextPage();
  }, [wantsMore, pages.length, fetchNextPage]);

  const pins = offers.map((offer): MapPin => {
    const { id, lat, lng } = offer;
    return { id, lat, lng, label: wording.title(offer), selected: chosenIds.includes(id) };
  });
  const chosen = offers.filter(({ id }) => chosenIds.includes(id));

  return (
    <Loaded query={query}>
      {() => (
        <View style={styles.fill}>
          <MapFrame
            use="screen"
            label={mapText('map')}
            area={area}
            pins={pins}
            onPinsPress={setChosenIds}
            onPress={() => setChosenIds([])}
            style={styles.fill}
          />
          {query.hasNextPage && pages.length >= MOST_PAGES && (
            <Text variant="caption" ink="muted" centered style={styles.partial}>
              {t('mapPartial', { count: offers.length })}
            </Text>
          )}
          {chosen.length > 0 && (
            <ScrollView key={chosenIds[0]} style={styles.drawer} contentContainerStyle={styles.cards}>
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

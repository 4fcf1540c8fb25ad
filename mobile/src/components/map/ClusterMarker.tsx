import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { useMapTexts } from '../../i18n/map';
import { palette, radius, TOUCH_TARGET } from '../../theme';
import { Text } from '../ui/Text';
import { labelOf, type PinCluster } from './clusters';

/** On a phone: the system's pin for one thing, and a count for several. */
export function ClusterMarker({
  cluster,
  onPress,
}: {
  cluster: PinCluster;
  onPress: () => void;
}): ReactElement {
  const t = useMapTexts();
  const { lat, lng, pins, selected } = cluster;
  const colour = selected ? palette.info : palette.accent;
  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lng }}
      accessibilityLabel={labelOf(cluster, (count) => t('pinsHere', { count }))}
      pinColor={colour}
      onPress={onPress}
    >
      {pins.length > 1 && (
        <View style={[styles.count, { backgroundColor: colour }]}>
          <Text variant="label" ink="onAccent">
            {pins.length}
          </Text>
        </View>
      )}
    </Marker>
  );
}

const styles = StyleSheet.create({
  count: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.ground,
  },
});

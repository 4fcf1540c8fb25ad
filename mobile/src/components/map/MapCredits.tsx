import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMapTexts } from '../../i18n/map';
import { palette, space } from '../../theme';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { MapSources } from './MapSources';

export function MapCredits(): ReactElement {
  const t = useMapTexts();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={styles.corner}>
        <Text variant="caption" ink="muted" style={styles.line}>
          {t('credits')}
        </Text>
      </Touchable>
      {open && (
        <Sheet title={t('creditsTitle')} onClose={() => setOpen(false)}>
          <MapSources />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: 0, bottom: 0, justifyContent: 'flex-end' },
  line: { paddingHorizontal: space.sm, paddingVertical: 2, backgroundColor: palette.scrim },
});

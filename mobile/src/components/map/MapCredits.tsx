import { openBrowserAsync } from 'expo-web-browser';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMapTexts } from '../../i18n/map';
import { palette, space } from '../../theme';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const LICENCE_URL = 'https://creativecommons.org/licenses/by/4.0/';

/** The credit that the licences of the bundled outlines and cities ask for. */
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
          <Text variant="small">{t('outlinesCredit')}</Text>
          <Text variant="small">{t('citiesCredit')}</Text>
          <Text variant="small">{t('mexicoCredit')}</Text>
          <Button
            variant="secondary"
            label={t('licence')}
            onPress={() => void openBrowserAsync(LICENCE_URL)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: 0, bottom: 0, justifyContent: 'flex-end' },
  line: { paddingHorizontal: space.sm, paddingVertical: 2, backgroundColor: palette.scrim },
});

import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { usePrivateImage } from '../../hooks/useStaffQueues';
import { useStaffTexts } from '../../i18n/staff';
import { palette, radius } from '../../theme';
import { Loaded } from '../ui/Loaded';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';

/** An image that needs a moderator's token, and is never cached on their device. A tap shows its small print. */
export function PrivateImage({ path, label }: { path: string; label: string }): ReactElement {
  const t = useStaffTexts();
  const query = usePrivateImage(path);
  const [enlarged, setEnlarged] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(1.5);
  const image = { accessibilityLabel: label, cachePolicy: 'none', contentFit: 'contain' } as const;
  return (
    <Loaded query={query}>
      {(uri) => (
        <>
          <Touchable aria-label={t('enlarge', { label })} onPress={() => setEnlarged(true)}>
            <Image
              {...image}
              source={{ uri }}
              onLoad={({ source }) => setAspectRatio(source.width / source.height)}
              style={styles.preview}
            />
          </Touchable>
          {enlarged && (
            <Sheet flush title={label} onClose={() => setEnlarged(false)}>
              <ScrollView horizontal tabIndex={0}>
                <Image {...image} source={{ uri }} style={[styles.enlarged, { aspectRatio }]} />
              </ScrollView>
            </Sheet>
          )}
        </>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  preview: { height: 200, borderRadius: radius.md, backgroundColor: palette.ground },
  enlarged: { width: 800 },
});

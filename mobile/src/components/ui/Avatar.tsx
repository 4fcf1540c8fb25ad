import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { onServer } from '../../services/server-address';
import { palette } from '../../theme';
import { initialsOf } from '../../utils/text';
import { Photo } from './Photo';
import { Text } from './Text';

const LARGEST_THUMBNAIL = 64;

interface Props {
  account: {
    displayName: string;
    accountType?: string;
    photoUrl?: string | null;
    thumbnailUrl?: string | null;
  };
  size?: number;
}

/** People are round, and a crest shows whole, on nothing. Initials stand in for a photo that is missing or fails. */
export function Avatar({ account, size = 48 }: Props): ReactElement {
  const path = size > LARGEST_THUMBNAIL ? account.photoUrl : account.thumbnailUrl;
  const [failedPath, setFailedPath] = useState<string>();
  const isClub = account.accountType === 'club';
  const frame = { width: size, height: size };
  if (path && path !== failedPath) {
    return (
      <View
        aria-hidden
        style={[styles.avatar, frame, !isClub && [styles.tinted, { borderRadius: size / 2 }]]}
      >
        <Photo url={onServer(path)} onError={() => setFailedPath(path)} />
      </View>
    );
  }
  return (
    <View
      aria-hidden
      style={[styles.avatar, styles.tinted, frame, { borderRadius: size * (isClub ? 0.28 : 0.5) }]}
    >
      <Text
        variant="heading"
        ink="accentText"
        allowFontScaling={false}
        style={{ fontSize: Math.max(12, size * 0.36), lineHeight: size }}
      >
        {initialsOf(account.displayName)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  tinted: { backgroundColor: palette.accentTint },
});

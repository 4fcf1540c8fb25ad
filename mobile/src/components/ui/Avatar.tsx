import type { ReactElement } from 'react';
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

/** People are round and clubs are square, like a crest. Without a photo it shows initials. */
export function Avatar({ account, size = 48 }: Props): ReactElement {
  const path = size > LARGEST_THUMBNAIL ? account.photoUrl : account.thumbnailUrl;
  const borderRadius = account.accountType === 'club' ? size * 0.28 : size / 2;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, borderRadius }]}>
      <Text
        variant="heading"
        ink="accentText"
        allowFontScaling={false}
        style={{ fontSize: Math.max(12, size * 0.36), lineHeight: size }}
      >
        {initialsOf(account.displayName)}
      </Text>
      {path && <Photo url={onServer(path)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.accentTint,
  },
});

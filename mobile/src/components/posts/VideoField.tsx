import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useChooseVideo, VIDEO_LIMITS } from '../../hooks/usePostVideo';
import type { DraftVideo } from '../../hooks/useSavePost';
import { usePostTexts } from '../../i18n/posts';
import { space } from '../../theme';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { clockTime } from './VideoTile';

export function VideoField({
  value,
  onChange,
}: {
  value: DraftVideo;
  onChange: (video: DraftVideo) => void;
}): ReactElement {
  const t = usePostTexts();
  const chooseVideo = useChooseVideo();
  if (!value) {
    return (
      <Column gap="xs">
        <Button
          variant="secondary"
          icon="videocam-outline"
          label={t('addVideo')}
          onPress={() => void chooseVideo().then((video) => video && onChange(video))}
        />
        <Text variant="small" ink="muted" centered>
          {t('videoLimits', VIDEO_LIMITS)}
        </Text>
      </Column>
    );
  }
  const picked = value === 'kept' ? undefined : value;
  return (
    <Panel style={styles.chosen}>
      <Row gap="md">
        <Icon name="videocam" size={24} ink="accentText" />
        <Column grow gap="none">
          <Text variant="label" numberOfLines={1}>
            {picked?.fileName ?? t('video')}
          </Text>
          {picked?.seconds ? (
            <Text variant="caption" ink="muted">
              {clockTime(picked.seconds)}
            </Text>
          ) : null}
        </Column>
        <IconButton bare icon="close" label={t('removeVideo')} onPress={() => onChange(null)} />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ chosen: { paddingVertical: space.sm, paddingRight: space.sm } });

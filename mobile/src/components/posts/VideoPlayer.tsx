import type { VideoSourceObject } from 'expo-video';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { useCommonTexts } from '../../i18n/common';
import { usePlayerTexts } from '../../i18n/player';
import { offerVideoFile } from '../../services/video-file';
import { palette, radius } from '../../theme';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Playback, type Place } from './Playback';

/** A portrait clip is letterboxed, so that its seek bar fits on a small phone. */
const TALLEST = 4 / 5;
const WIDEST = 16 / 9;

interface Props {
  /** Only the first is used, so that a newer address does not start the video again. */
  source: VideoSourceObject;
  /** Gives a source that works now, since addresses and tokens lapse. */
  renew: () => Promise<VideoSourceObject>;
  aspectRatio: number;
}

interface Attempt {
  source: VideoSourceObject;
  resume?: Place;
  fault?: 'failed' | 'undecodable';
}

/** When its source lapses, it gets another and goes on from the same place. */
export function VideoPlayer({ source: first, renew, aspectRatio }: Props): ReactElement {
  const t = usePlayerTexts();
  const common = useCommonTexts();
  const toastError = useErrorToast();
  const [{ source, resume, fault }, setAttempt] = useState<Attempt>({ source: first });

  const recover = async (place: Place): Promise<void> => {
    const renewed = await renew().catch(() => source);
    const isNew = JSON.stringify(renewed) !== JSON.stringify(source);
    setAttempt({ source: renewed, resume: place, fault: isNew ? undefined : 'failed' });
  };

  if (fault) {
    return (
      <Notice tone={fault === 'failed' ? 'error' : 'warning'} message={t(fault)}>
        {fault === 'failed' && (
          <Button
            compact
            variant="secondary"
            label={common('retry')}
            onPress={() => setAttempt({ source, resume })}
          />
        )}
        <Button
          compact
          variant="secondary"
          icon="download-outline"
          label={t('download')}
          onPress={() =>
            void renew()
              .then(({ uri }) => offerVideoFile(uri ?? ''))
              .catch(toastError)
          }
        />
      </Notice>
    );
  }
  return (
    <View style={[styles.frame, { aspectRatio: Math.min(WIDEST, Math.max(TALLEST, aspectRatio)) }]}>
      <Playback
        key={JSON.stringify(source)}
        source={source}
        resume={resume}
        onError={(place) => void recover(place)}
        onUndecodable={() => setAttempt({ source, fault: 'undecodable' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.md, backgroundColor: palette.videoGround },
});

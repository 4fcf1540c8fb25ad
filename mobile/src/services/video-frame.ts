import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';
import type { PickedFile } from './picked-file';
import { FRAME_QUALITY, FRAME_SIDE, withinPatience } from './video-frame-rules';

/** A JPEG of the frame at that second. */
export async function captureFrame(uri: string, second: number): Promise<PickedFile> {
  const player = createVideoPlayer(uri);
  try {
    // Until the source has loaded, iOS gives no frames.
    await withinPatience(new Promise((resolve) => player.addListener('sourceLoad', resolve)));
    const [frame] = await player.generateThumbnailsAsync([second], {
      maxWidth: FRAME_SIDE,
      maxHeight: FRAME_SIDE,
    });
    if (!frame) throw new Error('The video gave no frame');
    const image = await ImageManipulator.manipulate(frame).renderAsync();
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: FRAME_QUALITY });
  } finally {
    player.release();
  }
}

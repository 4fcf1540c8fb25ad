import type { PickedFile } from './picked-file';
import { FRAME_QUALITY, FRAME_SIDE, withinPatience } from './video-frame-rules';

/** A JPEG of the frame at that second. */
export async function captureFrame(uri: string, second: number): Promise<PickedFile> {
  const video = Object.assign(document.createElement('video'), {
    muted: true,
    playsInline: true,
    preload: 'auto',
    src: uri,
  });
  try {
    await withinPatience(
      new Promise((resolve, reject) => {
        // A clip's first timestamp need not be 0.
        video.onloadedmetadata = () => (video.currentTime += second);
        video.onseeked = resolve;
        video.onerror = reject;
      }),
    );
    if (video.videoWidth === 0) throw new Error('This browser cannot decode the picture');
    const scale = Math.min(1, FRAME_SIDE / Math.max(video.videoWidth, video.videoHeight));
    const canvas = new OffscreenCanvas(video.videoWidth * scale, video.videoHeight * scale);
    canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: FRAME_QUALITY });
    return { uri, file: new File([jpeg], 'poster.jpg') };
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}

import { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';
import { captureFrame } from './video-frame';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: jest.fn(() => ({
      renderAsync: async () => ({ saveAsync: async () => ({ uri: 'file:///frame.jpg' }) }),
    })),
  },
}));

function aPlayer() {
  const player = {
    addListener: jest.fn(),
    generateThumbnailsAsync: jest.fn(async () => ['frame']),
    release: jest.fn(),
  };
  jest.mocked(createVideoPlayer).mockReturnValue(player as never);
  return player;
}

afterEach(() => jest.useRealTimers());

test('a frame is asked for once the video has loaded, and saved to a file', async () => {
  const player = aPlayer();
  const capture = captureFrame('file:///gol.mov', 1);
  expect(player.generateThumbnailsAsync).not.toHaveBeenCalled();
  player.addListener.mock.calls[0][1]();
  expect(await capture).toEqual({ uri: 'file:///frame.jpg' });
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('frame');
  expect(player.release).toHaveBeenCalled();
});

test('a video that never loads does not hold up its upload', async () => {
  jest.useFakeTimers();
  const player = aPlayer();
  const failure = expect(captureFrame('file:///gol.mov', 1)).rejects.toThrow('did not load');
  await jest.advanceTimersByTimeAsync(5000);
  await failure;
  expect(player.release).toHaveBeenCalled();
});

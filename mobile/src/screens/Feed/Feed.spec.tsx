import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { openBrowserAsync } from 'expo-web-browser';
import { upload } from '../../../test/fake-file-system';
import { aCard, renderScreen } from '../../../test/render';
import { page, refuse, serve } from '../../../test/scripted-server';
import { reportReachable } from '../../services/connectivity';
import ComposerScreen from './ComposerScreen';
import FeedScreen from './FeedScreen';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => undefined) }));
jest.mock('expo-file-system', () => jest.requireActual('../../../test/fake-file-system'));
jest.mock('../../services/video-frame', () => ({ captureFrame: async () => ({ uri: 'file:///frame.jpg' }) }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const aPost = (fields = {}) => ({
  id: 'post',
  authorId: 'bea',
  author: aCard({ id: 'bea', username: 'bea' }),
  text: 'Gol',
  mentions: [],
  mentionedUsernames: [],
  createdAt: '2027-01-05T12:00:00.000Z',
  editedAt: null,
  editableForMs: 0,
  videoStatus: 'none',
  videoUrl: null,
  liked: false,
  likeCount: 2,
  commentCount: 0,
  ...fields,
});
const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));
const pick = (duration: number) =>
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ assets: [{ uri: 'file:///gol.mov', fileName: 'gol.mov', duration }] } as never);

test('an empty feed leads to Search', async () => {
  serve({ 'GET /feed': page([]) });
  const { navigated } = await renderScreen(FeedScreen);
  await screen.findByText('Sigue a gente para llenar tu inicio');
  fireEvent.press(screen.getByText('Buscar'));
  expect(navigated).toHaveBeenCalledWith(expect.objectContaining({ name: 'Search' }));
});

test('a link opens in the browser, and a like shows at once and rolls back', async () => {
  let answer: (reply: unknown) => void;
  serve({
    'GET /feed': page([aPost({ text: 'Mira Https://example.com/gol.' })]),
    'PUT /posts/post/like': new Promise((resolve) => (answer = resolve)),
  });
  await renderScreen(FeedScreen);
  fireEvent.press(await screen.findByText('Https://example.com/gol'));
  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/gol');
  await press('Me gusta (2)');
  await screen.findByRole('button', { name: 'Ya no me gusta (3)' });
  answer(refuse(404, 'not_found', 'Ya no existe.'));
  await screen.findByRole('button', { name: 'Me gusta (2)' });
});

test('a refused post keeps its text, and nothing is posted offline', async () => {
  serve({ 'POST /posts': refuse(429, 'too_fast', 'Espera un poco.') });
  await renderScreen(ComposerScreen);
  fireEvent.changeText(screen.getByLabelText('Texto'), 'Gol');
  await press('Publicar');
  await screen.findByText('Espera un poco.');
  expect(screen.getByText('3 / 2000')).toBeTruthy();
  act(() => reportReachable(false));
  expect(screen.getByRole('button', { name: 'Publicar' })).toBeDisabled();
});

test('a long clip is turned down, and a good one is sent after its poster, again on Retry', async () => {
  const target = { id: 'up', uploadUrl: '/api/media/up/content' };
  const post = aPost({ videoStatus: 'uploading' });
  serve({
    'POST /media/uploads': target,
    'POST /posts': post,
    'PATCH /posts/post': post,
  });
  upload.mockRejectedValue(new Error('Unable to upload'));
  await renderScreen(ComposerScreen);
  pick(91_000);
  await press('Añadir vídeo');
  await screen.findByText(/dura más de 90 s/);
  pick(90_000);
  await press('Añadir vídeo');
  await screen.findByText('gol.mov');
  await press('Publicar');
  await press('Reintentar');
  const uris = () => upload.mock.calls.map(([{ uri }]) => uri);
  await waitFor(() => expect(uris()).toEqual(Array(2).fill(['file:///frame.jpg', 'file:///gol.mov']).flat()));
  await screen.findByText('No se pudo subir el vídeo.');
});

import { isCancel } from 'axios';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { disk, upload } from '../../test/fake-file-system';
import { anAccount } from '../../test/render';
import { calls, serve } from '../../test/scripted-server';
import { beginUpload, finishUpload, pickVideo } from './media';
import { isNetworkFailure, replyOf } from './refusal';
import { onServer } from './server-address';
import { beginSession, switchAccount } from './session';

jest.mock('expo-file-system', () => jest.requireActual('../../test/fake-file-system'));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const TARGET = { id: 'clip', uploadUrl: '/api/media/clip/content' };
const VIDEO = { uri: 'file:///cache/clip.mp4', width: 1080, height: 1920, duration: 12_500 };
const STORED = { key: 'clip', url: '/api/media/clip' };
const RECEIVED = { status: 204, headers: {}, body: '' };

const refusal = (statusCode: number, code: string) => ({
  status: statusCode,
  headers: {},
  body: JSON.stringify({ statusCode, code, message: 'No' }),
});
const failureOfUpload = () => finishUpload(TARGET, VIDEO).catch((error) => error);

beforeEach(async () => {
  upload.mockReset();
  await beginSession({ user: anAccount(), accessToken: 'access', refreshToken: 'refresh' });
  serve({ 'POST /media/clip/complete': STORED });
});

test("a phone's milliseconds are read as seconds", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [VIDEO] });
  expect((await pickVideo()).seconds).toBe(12.5);
});

test.each([undefined, 99_999])(
  "the size declared is the file's, when the picker says %s",
  async (fileSize) => {
    disk.set(VIDEO.uri, '12345');
    serve({ 'POST /media/uploads': TARGET });
    await beginUpload('video', { ...VIDEO, fileSize });
    expect(calls.at(-1).body).toMatchObject({ size: 5 });
  },
);

test("a file is streamed with the account's token, and its progress is told", async () => {
  upload.mockImplementation(async ({ onProgress }) => {
    onProgress({ bytesSent: 50, totalBytes: 200 });
    return RECEIVED;
  });
  const onProgress = jest.fn();
  expect(await finishUpload(TARGET, VIDEO, onProgress)).toEqual(STORED);
  expect(onProgress).toHaveBeenCalledWith(0.25);
  const [sent] = upload.mock.calls[0];
  expect(sent).toMatchObject({ uri: VIDEO.uri, url: onServer(TARGET.uploadUrl), httpMethod: 'PUT' });
  expect(sent.headers).toMatchObject({
    Authorization: 'Bearer access',
    'Content-Type': 'application/octet-stream',
  });
  // The native side refuses anything else.
  expect(Object.values(sent.headers).filter((value) => typeof value !== 'string')).toEqual([]);
});

test('an expired token is renewed, and the file is sent again', async () => {
  serve({ 'POST /auth/refresh': { accessToken: 'renewed', refreshToken: 'next' } });
  upload.mockResolvedValueOnce(refusal(401, 'signed_out')).mockResolvedValueOnce(RECEIVED);
  expect(await finishUpload(TARGET, VIDEO)).toEqual(STORED);
  expect(upload.mock.calls[1][0].headers.Authorization).toBe('Bearer renewed');
});

test("the server's refusal reaches the caller, and the upload is not completed", async () => {
  upload.mockResolvedValue(refusal(413, 'too_large'));
  expect(replyOf(await failureOfUpload())).toMatchObject({ code: 'too_large' });
  expect(calls).toEqual([]);
});

test('a cut connection is a network failure', async () => {
  upload.mockRejectedValue(new Error('Unable to upload'));
  expect(isNetworkFailure(await failureOfUpload())).toBe(true);
});

test('leaving the account cancels the upload', async () => {
  upload.mockImplementation(
    ({ signal }) =>
      new Promise((_, reject) => {
        signal.addEventListener('abort', () => reject(new Error('Aborted')));
        switchAccount(null);
      }),
  );
  expect(isCancel(await failureOfUpload())).toBe(true);
});

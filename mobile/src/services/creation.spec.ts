import { AxiosError } from 'axios';
import type { AccountClient } from './account-client';
import { createOnce } from './creation';

/** Honours keys as the server does. Each fate says what becomes of one request. */
function aServer(...fates: ('lost on the way' | 'reply lost')[]) {
  const made = new Map<string, string>();
  async function post(_url: string, body: string, { headers }) {
    const [fate, key] = [fates.shift(), headers['Idempotency-Key']];
    if (fate !== 'lost on the way' && !made.has(key)) made.set(key, body);
    if (fate) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    if (made.get(key) === body) return { data: JSON.parse(body) };
    const data = { statusCode: 409, code: 'idempotency_key_reused', message: 'Reused' };
    throw new AxiosError('Refused', undefined, undefined, undefined, { data } as never);
  }
  const client = { http: { post } } as unknown as AccountClient;
  const send = (text: string, form = 'form') =>
    createOnce<{ text: string }>(
      client,
      '/posts',
      { text },
      {
        id: form,
        amend: async (first) => ({ text: `${first.text}, then ${text}` }),
      },
    ).catch(() => 'failed');
  return { send, texts: () => [...made.values()].map((body) => JSON.parse(body).text) };
}

test('a retry makes nothing more, from a new form too, and the same text after an answer does', async () => {
  const { send, texts } = aServer('reply lost');
  expect([await send('a'), await send('a', 'reopened')]).toEqual(['failed', { text: 'a' }]);
  expect(texts()).toEqual(['a']);
  await send('a');
  expect(texts()).toEqual(['a', 'a']);
});

test('an edited retry amends whichever earlier try arrived', async () => {
  const { send, texts } = aServer('lost on the way', 'reply lost');
  await send('a');
  await send('b');
  expect(await send('c')).toEqual({ text: 'b, then c' });
  expect(texts()).toEqual(['b']);
});

test('text that never arrived is not sent once it has been edited', async () => {
  const { send, texts } = aServer('lost on the way');
  await send('a');
  await send('b');
  expect(texts()).toEqual(['b']);
});

test('another form never amends what an abandoned one made', async () => {
  const { send, texts } = aServer('reply lost');
  await send('a');
  expect(await send('b', 'another')).toEqual({ text: 'b' });
  expect(texts()).toEqual(['a', 'b']);
});

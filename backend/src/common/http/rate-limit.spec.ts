import { millisecondsInMinute } from 'date-fns/constants';
import { PASSWORD, times, useServer, type TestServer } from '../../../test/harness';
import { Tallies } from '../tallies';

const guess = (server: TestServer, email: string, forwardedFor: string) =>
  server.visitor.post('/auth/login', { email, password: 'wrong' }).set('X-Forwarded-For', forwardedFor);
const refused = (replies: { status: number }[]) => replies.filter(({ status }) => status === 429).length;

describe('with no proxy', () => {
  const server = useServer({ RATE_LIMITS: 'on' });

  test('the 11th sign-in in a minute is refused, whatever the letter case or a forged header says', async () => {
    const replies = await times(11, (index) =>
      guess(server, index % 2 ? 'ana@example.com' : ' ANA@example.com', `203.0.113.${index}`),
    );
    expect(refused(replies)).toBe(1);
    expect(replies.find(({ status }) => status === 429).body.message).toContain('limit of 10');
    await guess(server, 'eva@example.com', '').expect(401);
    server.clock.advance(millisecondsInMinute);
    await guess(server, 'ana@example.com', '').expect(401);
  });

  test('a squad of 30 on one address can all sign up and sign in', async () => {
    const replies = await times(30, async (index) => {
      const credentials = { email: `squad${index}@example.com`, password: PASSWORD };
      await server.visitor
        .post('/auth/signup', {
          ...credentials,
          username: `squad${index}`,
          accountType: 'player',
          country: 'ES',
          sport: 'futsal',
        })
        .expect(201);
      return server.visitor.post('/auth/login', credentials);
    });
    expect(replies.map(({ status }) => status)).toEqual(Array(30).fill(200));
  });

  test('a job that fires on two servers runs on one', async () => {
    const job = jest.fn();
    await times(2, () => server.app.get(Tallies).onOneServer('test', job));
    expect(job).toHaveBeenCalledTimes(1);
  });
});

describe('behind one reverse proxy', () => {
  const server = useServer({ RATE_LIMITS: 'on', TRUSTED_PROXIES: '1' });

  test('callers are told apart by the address that the proxy added, not by those that they sent', async () => {
    expect(
      refused(
        await times(11, (index) => guess(server, 'ana@example.com', `203.0.113.${index}, 198.51.100.1`)),
      ),
    ).toBe(1);
    await guess(server, 'ana@example.com', '198.51.100.2').expect(401);
  });

  test('one address cannot try a password on more than 120 e-mails a minute', async () => {
    expect(
      refused(await times(121, (index) => guess(server, `victim${index}@example.com`, '198.51.100.3'))),
    ).toBe(1);
  });
});

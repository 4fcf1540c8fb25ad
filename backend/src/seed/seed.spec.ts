import { everyPage, useServer } from '../../test/harness';
import { Profile } from '../profiles/entities/profile.entity';
import { seedDemo } from './demo';
import { seed } from './seed';

const server = useServer();

test('the demo can be signed in to and used, leaves the schema whole, and is never seeded over', async () => {
  const { emails, password } = await seedDemo(server.app);
  for (const email of emails) await server.visitor.post('/auth/login', { email, password }).expect(200);
  expect((await server.db.source.driver.createSchemaBuilder().log()).upQueries).toEqual([]);

  const scout = await server.club({ verified: true });
  const keepers = await everyPage(scout, '/search', { sport: 'football', position: 'goalkeeper' });
  expect(keepers).toHaveLength(
    await server.db.orm.countBy(Profile, [
      { sport: 'football', positionCode: 'goalkeeper' },
      { sport: 'football', secondPositionCode: 'goalkeeper' },
    ]),
  );
  const player = await server.player({ country: 'MX' });
  const [offer] = (await player.get('/offers', { lat: 20.67, lng: -103.35, radiusKm: 25 })).body.items;
  await player.post(`/offers/${offer.id}/applications`).expect(201);

  await expect(seed(server.app, 10)).rejects.toThrow('already has accounts');
});

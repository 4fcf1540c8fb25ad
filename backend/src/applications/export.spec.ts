import { parse } from 'papaparse';
import { moreApplicants, oneApplicant, setStatus } from '../../test/applications';
import { everyPage, useServer } from '../../test/harness';

const server = useServer();
const rowsOf = (csv: string) =>
  parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;

test("the CSV has cards, fit, status and the club's note as text, and nothing that costs an open", async () => {
  const { club, player, id, offerId, path } = await oneApplicant(server, {
    player: {
      displayName: '=1+1',
      bio: 'Secreto',
      heightCm: 181,
      dominantSide: 'left',
      positionCode: 'goalkeeper',
    },
    offer: { positionCode: 'goalkeeper', level: 'national' },
  });
  await player.post('/me/history', { kind: 'trophy', name: 'Copa Secreta', season: '2020/21' }).expect(201);
  await club.put(`/me/watchlist/${player.id}`, { note: '@ver, "ya"\nmañana' }).expect(200);
  await setStatus(club, id, 'trial').expect(200);
  const [blocker] = await moreApplicants(server, offerId, 1);
  await blocker.player.put(`/blocks/${club.id}`).expect(204);

  const { text } = await club
    .get(`${path}/export`)
    .set('Accept-Language', 'es')
    .expect('Content-Type', /text\/csv/);
  expect(rowsOf(text)).toMatchObject([
    {
      Nombre: "'=1+1",
      Estado: 'A prueba',
      'Criterios que cumple': '3',
      'No cumple': 'Nivel',
      'Altura (cm)': '181',
      Posición: 'Portero',
      Lado: 'Izquierdo',
      'Nota del club': '\'@ver, "ya"\nmañana',
    },
  ]);
  expect(text).not.toMatch(/Secret|2000-05-10|example\.com/);
  expect((await club.get('/me')).body.usage.profileOpens).toBe(0);
});

test('a long export has every applicant once, in the order of the list', async () => {
  const { club, offerId, path } = await oneApplicant(server, { offer: { level: 'national' } });
  const fitting = await moreApplicants(server, offerId, 30, { level: 'national' });
  await moreApplicants(server, offerId, 175);
  await setStatus(club, fitting[3].id, 'rejected').expect(200);
  const exported = rowsOf((await club.get(`${path}/export`)).text).map(({ Username }) => Username);
  expect(exported).toHaveLength(206);
  expect(exported).toEqual((await everyPage(club, path)).map(({ applicant }) => applicant.username));
});

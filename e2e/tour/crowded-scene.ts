import type { Country } from '@cantera/domain/catalog/enums';
import { saveSearch } from '../../backend/test/matches';
import { setScene } from '../../backend/test/routes/scene';
import type { TestServer } from '../fixtures';

export type CrowdedScene = Awaited<ReturnType<typeof setCrowdedScene>>;

const PLAYER_NAME = 'María de los Ángeles Inventada de la Cueva y Fernández-Villaverde';
const CLUB_NAME = 'Real Club Deportivo Inventado de San Sebastián de los Ballesteros';
const TROPHY_NAME = 'Campeonato Interprovincial de la Federación Inventada de Fútbol Aficionado';
const LONG_TEXT = `Entrenamos tres tardes por semana y competimos los domingos. https://example.com/${'a'.repeat(60)}`;

const HOMES = {
  ES: { place: { region: 'ES-M', lat: 40.4, lng: -3.7 }, categoryCode: 'segunda_federacion_femenina' },
  MX: { place: { region: 'MX-CMX', lat: 19.4, lng: -99.1 }, categoryCode: 'mx_fuerzas_basicas_femenil' },
};

/** The scene of the route tests, with long names, every field filled in and a trophy cabinet. */
export async function setCrowdedScene(server: TestServer, country: Country) {
  const scene = await setScene(server);
  const { player, club, moderator, offer, freshOffer, application, entry } = scene;
  const { place, categoryCode } = HOMES[country];
  const standing = { categoryCode, level: 'semi_pro', branch: 'women' };
  const positionCode = 'defensive_midfielder';

  await server.setProfile(player.id, { displayName: PLAYER_NAME });
  await server.setProfile(club.id, { displayName: CLUB_NAME });
  await server.setProfile(moderator.id, { country });
  const profile = { country, ...place, ...standing, bio: LONG_TEXT };
  await club.patch('/me', profile).expect(200);
  await player
    .patch('/me', { ...profile, positionCode, heightCm: 172, dominantSide: 'left', available: true })
    .expect(200);
  await club
    .patch(`/offers/${offer.id}`, {
      ...{ ...place, ...standing, positionCode, ageMin: 18, ageMax: 23 },
      place: 'Ciudad Deportiva Inventada de San Sebastián de los Ballesteros',
      title: 'Mediocentro defensiva con experiencia para el primer equipo femenino',
      ...{ description: LONG_TEXT, requirements: LONG_TEXT, terms: LONG_TEXT },
    })
    .expect(200);
  await club.patch(`/offers/${freshOffer.id}`, place).expect(200);
  await player.post(`/conversations/${application.conversationId}/messages`, { body: LONG_TEXT }).expect(201);

  const trophy = { kind: 'trophy', name: TROPHY_NAME, season: '2019/20', categoryCode };
  await player.post('/me/history', { ...trophy, spellId: entry.id, note: LONG_TEXT }).expect(201);
  for (const [index, result] of ['champion', 'champion', 'runner_up', 'third', 'promotion'].entries())
    await club
      .post('/me/history', { ...trophy, season: `${2015 + index}/${16 + index}`, result })
      .expect(201);
  const values = ['matches_played', 'minutes_played', 'goals', 'pass_accuracy'].map((metricCode) => ({
    metricCode,
    value: 38,
  }));
  await player.put('/me/stats', { season: '2019/20', values }).expect(200);

  await saveSearch(player, 'offers', { sport: 'football', position: positionCode, ...place, radiusKm: 50 });
  await saveSearch(player, 'people', { q: CLUB_NAME, role: 'club' }, CLUB_NAME.slice(0, 60));

  const physio = await server.professional({
    country,
    displayName: 'Iván Inventado',
    specialty: 'return_to_play',
  });
  return { ...scene, physio };
}

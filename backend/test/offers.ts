import type { Actor } from './test-server';

export const NEXT_YEAR = new Date().getFullYear() + 1;

export const offerFields = (fields: object = {}) => ({
  title: 'Portera para el primer equipo',
  sport: 'football',
  targetRole: 'player',
  description: 'Entrenamos tres tardes por semana.',
  requirements: 'Ficha en vigor.',
  region: 'ES-M',
  lat: 40.42,
  lng: -3.7,
  closesAt: `${NEXT_YEAR}-06-30`,
  ...fields,
});

export const draftOffer = async (club: Actor, fields?: object): Promise<string> =>
  (await club.post('/offers', offerFields(fields)).expect(201)).body.id;

export async function publishOffer(club: Actor, fields?: object): Promise<string> {
  const id = await draftOffer(club, fields);
  await club.post(`/offers/${id}/publish`).expect(200);
  return id;
}

export const applyTo = async (applicant: Actor, offerId: string, note?: string) =>
  (await applicant.post(`/offers/${offerId}/applications`, { note }).expect(201)).body;

export const trialFields = (fields: object = {}) => ({
  date: `${NEXT_YEAR}-02-10`,
  time: '18:30',
  place: 'Campo municipal',
  ...fields,
});

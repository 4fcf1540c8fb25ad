import { catalogue } from '@cantera/domain/wording/locale';

export const PAGE_TEXTS = catalogue({
  es: {
    verified: 'Cuenta verificada',
    terms: 'Condiciones',
    deadline: 'Plazo',
    apply: 'Ver la oferta e inscribirme',
    seeOffer: 'Ver en Cantera',
    seeProfile: 'Ver el perfil en Cantera',
    openOffers: 'Ofertas abiertas',
    height: 'Altura',
    dominantSide: 'Lado dominante',
    more: 'Hay más en Cantera.',
    pitch: 'Cantera es el punto de encuentro de jugadores, profesionales y clubes.',
    home: 'Ir a Cantera',
  },
  mx: { apply: 'Ver la vacante y postularme', openOffers: 'Vacantes abiertas', height: 'Estatura' },
  en: {
    verified: 'Verified account',
    terms: 'Terms',
    deadline: 'Deadline',
    apply: 'See the offer and apply',
    seeOffer: 'See it on Cantera',
    seeProfile: 'See the profile on Cantera',
    openOffers: 'Open offers',
    height: 'Height',
    dominantSide: 'Dominant side',
    more: 'There is more on Cantera.',
    pitch: 'Cantera is where players, sports professionals and clubs meet.',
    home: 'Go to Cantera',
  },
});

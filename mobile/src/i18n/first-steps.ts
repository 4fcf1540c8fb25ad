import { defineTexts } from './define-texts';

export const useFirstStepTexts = defineTexts('firstSteps', {
  es: {
    title: 'Primeros pasos',
    progress: '{{done}} de {{all}}',
    done: 'Hecho',
    photo: 'Pon tu foto',
    crest: 'Pon el escudo',
    career: 'Añade tu trayectoria',
    offers: 'Mira las ofertas para ti',
    firstOffer: 'Publica tu primera oferta',
    verification: 'Pide la verificación',
    recoveryCode: 'Guarda un código de recuperación',
  },
  mx: {
    career: 'Agrega tu trayectoria',
    offers: 'Mira las vacantes para ti',
    firstOffer: 'Publica tu primera vacante',
  },
  en: {
    title: 'First steps',
    progress: '{{done}} of {{all}}',
    done: 'Done',
    photo: 'Add your photo',
    crest: 'Add the crest',
    career: 'Add your career',
    offers: 'See the offers for you',
    firstOffer: 'Publish your first offer',
    verification: 'Ask for verification',
    recoveryCode: 'Save a recovery code',
  },
});

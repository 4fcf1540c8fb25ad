import { defineTexts } from './define-texts';

export const useSuspensionTexts = defineTexts('suspension', {
  es: {
    title: 'No puedes iniciar sesión',
    appeal: 'Si crees que es un error, escribe a {{email}}.',
    delete: 'Eliminar mi cuenta',
    ask: '¿Eliminar esta cuenta?',
    warning: 'No se puede deshacer. Sus datos se borran en 30 días como mucho.',
    deleted: 'Tu cuenta se ha eliminado',
  },
  mx: { deleted: 'Tu cuenta se eliminó' },
  en: {
    title: 'You cannot sign in',
    appeal: 'If you think this is a mistake, write to {{email}}.',
    delete: 'Delete my account',
    ask: 'Delete this account?',
    warning: 'This cannot be undone. Its data is erased within 30 days.',
    deleted: 'Your account has been deleted',
  },
});

import { defineTexts } from './define-texts';

export const useSwitcherTexts = defineTexts('switcher', {
  es: {
    title: 'Cuentas',
    switchAccount: 'Cambiar de cuenta',
    onDevice: '{{count}} de {{max}} cuentas en este dispositivo',
    add: 'Añadir cuenta',
    inUse: 'En uso',
    expired: 'Sesión caducada',
    full: 'Este dispositivo ya tiene {{max}} cuentas. Quita una para usar otra.',
    offline: 'Si cambias de cuenta sin conexión, no verás nada hasta que vuelva.',
    signOut: 'Cerrar sesión',
    signOutOf: 'Cerrar la sesión de @{{username}}',
    signOutTitle: '¿Cerrar la sesión de @{{username}}?',
    signOutHint: 'La cuenta se quita de este dispositivo, con sus mensajes sin enviar. No se elimina.',
  },
  mx: { add: 'Agregar cuenta', expired: 'Sesión vencida' },
  en: {
    title: 'Accounts',
    switchAccount: 'Switch account',
    onDevice: '{{count}} of {{max}} accounts on this device',
    add: 'Add account',
    inUse: 'In use',
    expired: 'Session expired',
    full: 'This device already has {{max}} accounts. Remove one to use another.',
    offline: 'If you switch account while offline, nothing will show until you reconnect.',
    signOut: 'Sign out',
    signOutOf: 'Sign out of @{{username}}',
    signOutTitle: 'Sign out of @{{username}}?',
    signOutHint: 'The account is removed from this device, with its unsent messages. It is not deleted.',
  },
});

import { defineTexts } from './define-texts';

/** A club's confirmation queue and the moderators' alerts. */
export const useReviewTexts = defineTexts('historyReview', {
  es: {
    pending: 'Pendientes', confirmed: 'Confirmadas', declined: 'Rechazadas',
    confirm: 'Confirmar', decline: 'Rechazar', takeBack: 'Retirar confirmación',
    takeBackTitle: '¿Retirar la confirmación?', takeBackHint: '{{name}} perderá la marca en esta entrada y recibirá un aviso.',
    'answered-confirmed': 'Entrada confirmada', 'answered-declined': 'Petición rechazada', 'answered-none': 'Confirmación retirada',
    shownAs: 'Al confirmarla se mostrará como «{{club}}».',
    unverified: 'Solo un club verificado puede confirmar, para que la marca sea de fiar. Las peticiones te esperan aquí.', verify: 'Verificar el club',
    noRequests: 'Nada por aquí', noRequestsHint: 'Quienes pasaron por tu club pueden pedirte que confirmes sus etapas y títulos.',
    noAlerts: 'No hay alertas abiertas', noAlertsHint: 'Aquí llegan los cambios en entradas federadas.', settings: 'Ajustes',
    entryAdded: 'Añadida', entryChanged: 'Modificada', entryDeleted: 'Eliminada', closeAlert: 'Cerrar alerta', alertClosed: 'Alerta cerrada',
  },
  mx: { entryAdded: 'Agregada', settings: 'Configuración' },
  en: {
    pending: 'Pending', confirmed: 'Confirmed', declined: 'Declined',
    confirm: 'Confirm', decline: 'Decline', takeBack: 'Take back confirmation',
    takeBackTitle: 'Take the confirmation back?', takeBackHint: '{{name}} will lose the mark on this entry and be notified.',
    'answered-confirmed': 'Entry confirmed', 'answered-declined': 'Request declined', 'answered-none': 'Confirmation taken back',
    shownAs: 'Once confirmed, it will show as "{{club}}".',
    unverified: 'Only a verified club can confirm, so that the mark can be trusted. Requests wait for you here.', verify: 'Verify the club',
    noRequests: 'Nothing here', noRequestsHint: 'People who were at your club can ask you to confirm their spells and trophies.',
    noAlerts: 'No open alerts', noAlertsHint: 'Changes to federated entries arrive here.', settings: 'Settings',
    entryAdded: 'Added', entryChanged: 'Changed', entryDeleted: 'Deleted', closeAlert: 'Close alert', alertClosed: 'Alert closed',
  },
});

import { defineTexts } from './define-texts';

export const useLegalTexts = defineTexts('legal', {
  es: {
    meetingPoint: 'Solo un punto de encuentro',
    meetingPointText:
      'Cantera pone en contacto a jugadores, profesionales y clubes. No representa a nadie, no cobra comisión y no es parte de ningún acuerdo. Tampoco garantiza una prueba ni un fichaje.',
    account: 'Tu cuenta',
    accountText:
      'Da datos ciertos y publica solo lo que tengas derecho a publicar. Lo que publicas sigue siendo tuyo; nos permites guardarlo y mostrarlo en la aplicación. La insignia de verificación indica que moderación revisó un documento de identidad y un número de licencia, no que responda por esa cuenta.',
    conduct: 'Convivencia',
    conductText:
      'No se permiten el acoso, la suplantación, los engaños ni el contenido ilegal. Puedes bloquear y denunciar. Puedes borrar los comentarios de tus publicaciones. Moderación puede retirar contenido, suspender cuentas y quitar la insignia de verificación, y te dice el motivo. Una cuenta suspendida puede eliminarse al iniciar sesión.',
    plans: 'Planes',
    plansText:
      'La aplicación es gratuita, con un límite mensual de ofertas o perfiles abiertos. Los planes de pago lo quitan, y se compran y cancelan en la tienda de aplicaciones.',
    minors: 'Menores',
    minorsText:
      'Profesionales y clubes deben ser mayores de edad. El perfil de un jugador menor de 18 años, o sin fecha de nacimiento, solo lo ven los clubes verificados, las cuentas a las que sigue y, durante 90 días, los clubes a los que se presenta. Los demás solo ven su nombre y su usuario, no lo encuentran al buscar y no pueden escribirle si no ha empezado el chat. La distancia a un menor se calcula con un margen de unos 10 km. Un cambio de fecha que haga mayor a un menor necesita un documento de identidad. La protección termina al cumplir los 18.',
    childSafety: 'Seguridad infantil',
    childSafetyText:
      'Están prohibidos el abuso y la explotación sexual de menores, cualquier contenido que los sexualice y todo intento de ganarse su confianza con ese fin, de pedirles imágenes o de quedar con ellos a espaldas de su familia. Moderación retira ese contenido y suspende la cuenta. Usa Denunciar en el menú del perfil, la publicación, el comentario o el chat, o escribe al contacto de abajo. Si un menor está en peligro, llama al 112 en España o al 911 en México.',
    minimumAge: 'La edad mínima de un jugador es de {{ES}} años en España y de {{MX}} en México.',
    stored: 'Qué guardamos',
    storedText:
      'Tu correo, una huella de tu contraseña y de tu código de recuperación, tu perfil y trayectoria, tus publicaciones, mensajes y candidaturas, a quién sigues o bloqueas, tus búsquedas guardadas, tus denuncias, tu plan y los perfiles y ofertas que abres. Sirven para que la aplicación funcione. Los mensajes no llevan cifrado de extremo a extremo.',
    shown: 'Qué ven los demás',
    shownText:
      'Si eres mayor de edad, quien tiene cuenta ve tu perfil, tu trayectoria y tus publicaciones, con tu edad y tu provincia o estado. Ningún otro miembro ve tu correo, tu fecha de nacimiento ni tus coordenadas. Si un club abre tu perfil, te avisamos. Tras un bloqueo, el chat conserva el nombre y la foto de ese momento.',
    place: 'Ubicación, fotos y documentos',
    placeText:
      'La ubicación es opcional y se redondea a unos 2 km antes de guardarla; los demás solo ven una distancia. Quitamos los datos de ubicación de fotos y vídeos, y lo que recortes de un vídeo, salvo los fotogramas previos al inicio que hacen falta para reproducirlo. Quien tenga la dirección de un vídeo puede verlo un día como máximo, y la de una foto, hasta que la cambies. Solo moderación ve un documento de identidad, que se borra al resolver la solicitud. En el móvil, los mapas son de Google.',
    reports: 'Denuncias',
    reportsText:
      'Una denuncia guarda una copia de lo denunciado (texto, vídeo, o nombre, biografía y foto; desde un chat, sus últimos 20 mensajes), aunque luego se edite o se borre. Solo la ve moderación. Se borra al decidir, o 30 días después de que su autor elimine la cuenta si es antes, también si es menor. No decimos quién ha denunciado.',
    links: 'Páginas públicas',
    linksText:
      'Una oferta publicada tiene una página que se abre sin cuenta, con lo que muestra su tarjeta. Tu perfil solo la tiene si eres mayor de edad y creas el enlace: muestra tu foto, edad, provincia, biografía, trayectoria y estadísticas a quien lo reciba, hasta que lo desactives. Una aplicación de mensajería puede conservar la vista previa que ya hizo.',
    deletion: 'Eliminar tu cuenta',
    deletionText:
      'Puedes corregir tus datos en tu perfil y eliminar la cuenta en Ajustes. Se oculta al momento, y su contenido y sus archivos se borran en un máximo de 30 días, o de un día si eres menor.',
    contact: 'Contacto',
    contactText: 'Para consultas, o para ejercer tus derechos sobre tus datos, escribe a {{email}}.',
    noContact: 'Quien gestiona este servidor no ha publicado una dirección de contacto.',
  },
  mx: {
    minorsText:
      'Profesionales y clubes deben ser mayores de edad. El perfil de un jugador menor de 18 años, o sin fecha de nacimiento, solo lo ven los clubes verificados, las cuentas a las que sigue y, durante 90 días, los clubes a los que se postula. Los demás solo ven su nombre y su usuario, no lo encuentran al buscar y no pueden escribirle si no empezó el chat. La distancia a un menor se calcula con un margen de unos 10 km. Un cambio de fecha que haga mayor a un menor necesita un documento de identidad. La protección termina al cumplir los 18.',
    childSafetyText:
      'Están prohibidos el abuso y la explotación sexual de menores, cualquier contenido que los sexualice y todo intento de ganarse su confianza con ese fin, de pedirles imágenes o de citarlos a escondidas de su familia. Moderación retira ese contenido y suspende la cuenta. Usa Reportar en el menú del perfil, la publicación, el comentario o el chat, o escribe al contacto de abajo. Si un menor está en peligro, llama al 911 en México o al 112 en España.',
    deletionText:
      'Puedes corregir tus datos en tu perfil y eliminar la cuenta en Configuración. Se oculta al momento, y su contenido y sus archivos se borran en un máximo de 30 días, o de un día si eres menor.',
    conductText:
      'No se permiten el acoso, la suplantación, los engaños ni el contenido ilegal. Puedes bloquear y reportar. Puedes borrar los comentarios de tus publicaciones. Moderación puede retirar contenido, suspender cuentas y quitar la insignia de verificación, y te dice el motivo. Una cuenta suspendida puede eliminarse al iniciar sesión.',
    plansText:
      'La aplicación es gratuita, con un límite mensual de vacantes o perfiles abiertos. Los planes de pago lo quitan, y se compran y cancelan en la tienda de aplicaciones.',
    storedText:
      'Tu correo, una huella de tu contraseña y de tu código de recuperación, tu perfil y trayectoria, tus publicaciones, mensajes y solicitudes, a quién sigues o bloqueas, tus reportes, tu plan y los perfiles y vacantes que abres. Sirven para que la aplicación funcione. Los mensajes no llevan cifrado de extremo a extremo.',
    placeText:
      'La ubicación es opcional y se redondea a unos 2 km antes de guardarla; los demás solo ven una distancia. Quitamos los datos de ubicación de fotos y videos, y lo que recortes de un video, salvo los cuadros previos al inicio que hacen falta para reproducirlo. Quien tenga la dirección de un video puede verlo un día como máximo, y la de una foto, hasta que la cambies. Solo moderación ve un documento de identidad, que se borra al resolver la solicitud. En el celular, los mapas son de Google.',
    reports: 'Reportes',
    reportsText:
      'Un reporte guarda una copia de lo reportado (texto, video, o nombre, biografía y foto; desde un chat, sus últimos 20 mensajes), aunque luego se edite o se borre. Solo la ve moderación. Se borra al decidir, o 30 días después de que su autor elimine la cuenta si es antes, también si es menor. No decimos quién reportó.',
    linksText:
      'Una vacante publicada tiene una página que se abre sin cuenta, con lo que muestra su tarjeta. Tu perfil solo la tiene si eres mayor de edad y creas el enlace: muestra tu foto, edad, estado, biografía, trayectoria y estadísticas a quien lo reciba, hasta que lo desactives. Una aplicación de mensajería puede conservar la vista previa que ya hizo.',
  },
  en: {
    meetingPoint: 'A meeting point only',
    meetingPointText:
      'Cantera puts players, professionals and clubs in touch. It represents no one, takes no commission and is no party to any agreement. Nor does it promise a trial or a signing.',
    account: 'Your account',
    accountText:
      'Give true details, and post only what you have the right to post. What you post stays yours; you let us store it and show it in the app. The verified badge means that a moderator checked an identity document and a licence number, not that we vouch for the account.',
    conduct: 'Conduct',
    conductText:
      'Harassment, impersonation, fraud and illegal content are not allowed. You can block and report. You can delete the comments on your posts. Moderators may remove content, suspend accounts and revoke the verified badge, and tell you why. A suspended account can delete itself at sign-in.',
    plans: 'Plans',
    plansText:
      'The app is free, with a monthly limit on the offers or profiles that you open. Paid plans lift it, and are bought and cancelled in the app store.',
    minors: 'Minors',
    minorsText:
      'Professionals and clubs must be adults. The profile of a player under 18, or with no birth date, is seen only by verified clubs, the accounts they follow and, for 90 days, the clubs they apply to. Everyone else sees only their name and username, cannot find them in a search, and cannot write to them unless the minor began the chat. The distance to a minor is worked out to within about 10 km. A change of birth date that makes a minor older needs an identity document. The protection ends on the 18th birthday.',
    childSafety: 'Child safety',
    childSafetyText:
      'Child sexual abuse and exploitation are forbidden, as is any content that sexualises a minor, and any attempt to groom one, to ask them for images or to meet them without their family knowing. Moderators remove such content and suspend the account. Use Report in the menu of the profile, post, comment or chat, or write to the contact below. If a child is in danger, call 112 in Spain or 911 in Mexico.',
    minimumAge: 'A player must be at least {{ES}} in Spain and {{MX}} in Mexico.',
    stored: 'What we store',
    storedText:
      'Your e-mail, hashes of your password and recovery code, your profile and career, your posts, messages and applications, whom you follow or block, your saved searches, your reports, your plan, and the profiles and offers that you open. They are used to run the app. Messages are not end-to-end encrypted.',
    shown: 'What others see',
    shownText:
      'If you are an adult, anyone with an account sees your profile, career and posts, with your age and your province or state. No other member sees your e-mail, birth date or coordinates. When a club opens your profile, we tell you. After a block, the chat keeps the name and photo of that moment.',
    place: 'Location, photos and documents',
    placeText:
      'Location is optional, and is rounded to about 2 km before it is stored; others see only a distance. We strip location data from photos and videos, and what you trim off a video, but for the frames before its start that playing it needs. Anyone with a video’s address can play it for a day at most, and with a photo’s, see it until you change it. Only moderators see an identity document, which is erased once the request is decided. On a phone, the maps are Google’s.',
    reports: 'Reports',
    reportsText:
      'A report keeps a copy of what was reported (text, video, or name, bio and photo; from a chat, its last 20 messages), even if it is later edited or deleted. Only moderators see it. It is erased at the decision, or 30 days after its author deletes the account if that comes first, for a minor too. We never say who reported.',
    links: 'Public pages',
    linksText:
      'A published offer has a page that opens with no account, and shows what its card does. Your profile has one only if you are an adult and make the link: it shows your photo, age, region, bio, career and stats to whoever gets the link, until you turn it off. A chat app may keep a preview that it has already made.',
    deletion: 'Deleting your account',
    deletionText:
      'You can correct your details in your profile, and delete the account in Settings. It is hidden at once, and its content and files are erased within 30 days, or within one day if you are a minor.',
    contact: 'Contact',
    contactText: 'For questions, or to use your rights over your data, write to {{email}}.',
    noContact: 'The operator of this server has not published a contact address.',
  },
});

import { defineTexts } from './define-texts';

export const useSharingTexts = defineTexts('sharing', {
  es: {
    share: 'Compartir',
    shareOffer: 'Compartir la oferta',
    linkCopied: 'Enlace copiado',
    messageCopied: 'Mensaje copiado. Pégalo donde quieras enviarlo.',
    personTitle: 'Compartir mi currículum',
    clubTitle: 'Compartir el club',
    intro: 'Quien tenga el enlace podrá abrir esta página sin cuenta. Los buscadores no la indexan.',
    shown: 'Qué muestra',
    personShown:
      'Tu nombre, foto, edad, provincia y biografía; tus datos deportivos; tu trayectoria con sus notas y marcas, tus títulos, titulaciones y estadísticas. Siempre al día.',
    clubShown:
      'El nombre, el escudo, la provincia, la presentación, el palmarés y las ofertas abiertas. Siempre al día.',
    hidden: 'Qué no muestra',
    personHidden: 'Tu correo, fecha de nacimiento, ubicación, licencia, publicaciones y seguidores.',
    clubHidden:
      'El correo, los miembros, las candidaturas, ni la descripción y los requisitos de las ofertas.',
    makeLink: 'Crear enlace',
    link: 'Tu enlace',
    shareLink: 'Compartir enlace',
    view: 'Ver la página',
    revoke: 'Desactivar',
    revokeQuestion: '¿Desactivar el enlace?',
    revokeHint: 'Dejará de abrirse para todos. Si creas otro, será distinto.',
    revoked: 'Enlace desactivado',
    personMessage: '{{name}}: mi currículum deportivo en Cantera',
    clubMessage: '{{name}} en Cantera',
    adultsOnly: 'Solo para mayores de edad',
    adultsOnlyHint:
      'Hasta los 18 no puedes tener una página pública. Los clubes verificados sí te encuentran.',
    inviteClub: 'Invitar al club a Cantera',
    invitation:
      'Hola. He puesto mi etapa en {{club}} en mi trayectoria de Cantera. ¿Podéis crear la cuenta del club para confirmarla? Es gratis, y sirve también para publicar ofertas.',
    clubIsHereHint_one: 'Está en Cantera. Si es tu club, puede confirmar tu etapa en {{name}}.',
    clubIsHereHint_other: 'Está en Cantera. Si es tu club, puede confirmar tus {{count}} etapas en {{name}}.',
    linkAndAsk: 'Vincular y pedir',
    notMyClub: 'No es mi club',
    asked: 'Se lo hemos pedido al club',
  },
  mx: {
    shareOffer: 'Compartir la vacante',
    personShown:
      'Tu nombre, foto, edad, estado y biografía; tus datos deportivos; tu trayectoria con sus notas y marcas, tus títulos, formación y estadísticas. Siempre al día.',
    clubShown:
      'El nombre, el escudo, el estado, la presentación, el palmarés y las vacantes abiertas. Siempre al día.',
    clubHidden:
      'El correo, los miembros, las solicitudes, ni la descripción y los requisitos de las vacantes.',
    invitation:
      'Hola. Puse mi etapa en {{club}} en mi trayectoria de Cantera. ¿Pueden crear la cuenta del club para confirmarla? Es gratis, y también sirve para publicar vacantes.',
    asked: 'Se lo pedimos al club',
  },
  en: {
    share: 'Share',
    shareOffer: 'Share the offer',
    linkCopied: 'Link copied',
    messageCopied: 'Message copied. Paste it wherever you want to send it.',
    personTitle: 'Share my CV',
    clubTitle: 'Share the club',
    intro: 'Anyone with the link can open this page without an account. Search engines do not index it.',
    shown: 'What it shows',
    personShown:
      'Your name, photo, age, region and bio; your sport details; your career with its notes and marks, your trophies, qualifications and stats. Always up to date.',
    clubShown: 'The name, crest, region, bio, trophies and open offers. Always up to date.',
    hidden: 'What it leaves out',
    personHidden: 'Your e-mail, birth date, location, licence, posts and followers.',
    clubHidden: 'The e-mail, members and applications, and the description and requirements of offers.',
    makeLink: 'Make the link',
    link: 'Your link',
    shareLink: 'Share the link',
    view: 'See the page',
    revoke: 'Turn off',
    revokeQuestion: 'Turn the link off?',
    revokeHint: 'It will stop opening for everyone. If you make another, it will be different.',
    revoked: 'Link turned off',
    personMessage: '{{name}}: my sports CV on Cantera',
    clubMessage: '{{name}} on Cantera',
    adultsOnly: 'For adults only',
    adultsOnlyHint: 'Until you are 18 you cannot have a public page. Verified clubs can still find you.',
    inviteClub: 'Invite the club to Cantera',
    invitation:
      'Hello. I have put my time at {{club}} in my career on Cantera. Could you create the club’s account to confirm it? It is free, and you can publish offers there too.',
    clubIsHereHint_one: 'It is on Cantera. If it is your club, it can confirm your spell at {{name}}.',
    clubIsHereHint_other:
      'It is on Cantera. If it is your club, it can confirm your {{count}} spells at {{name}}.',
    linkAndAsk: 'Link and ask',
    notMyClub: 'Not my club',
    asked: 'We have asked the club',
  },
});

import type { Phrase } from '@church-directory/core';

export const directoryWording = {
  title: { en: 'Directory', es: 'Directorio' },
  confidential: {
    en: 'For our congregation only. Please do not copy it or pass it on.',
    es: 'Solo para nuestra congregación. No lo copies ni lo compartas.',
  },
  nobody: { en: 'No one is listed.', es: 'No hay nadie en la lista.' },
} satisfies Record<string, Phrase>;

export const joinNoticeWording = {
  title: { en: 'Join our directory', es: 'Únete a nuestro directorio' },
  scan: {
    en: "Point your phone's camera at this square, and tap the link.",
    es: 'Apunta la cámara de tu teléfono a este cuadro y toca el enlace.',
  },
  open: { en: 'Or open this address:', es: 'O abre esta dirección:' },
  code: {
    en: 'Sign in with your e-mail. Our join code is',
    es: 'Entra con tu correo. Nuestro código es',
  },
  approval: {
    en: 'The church office approves each newcomer. Only members see the directory.',
    es: 'La oficina aprueba a cada persona nueva. Solo los miembros ven el directorio.',
  },
} satisfies Record<string, Phrase>;

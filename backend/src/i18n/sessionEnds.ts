import type { Phrase, SessionEnd } from '@church-directory/core';

export const sessionEnds: Record<SessionEnd, Phrase> = {
  suspended: {
    en: 'You were signed out because your account was suspended. Please ask the church office.',
    es: 'Se cerró tu sesión porque tu cuenta fue suspendida. Consulta en la oficina de la iglesia.',
  },
  erased: {
    en: 'You were signed out because your account and its data were erased.',
    es: 'Se cerró tu sesión porque se borraron tu cuenta y sus datos.',
  },
  revoked: {
    en: 'You were signed out on all your devices. Please sign in again.',
    es: 'Se cerró tu sesión en todos tus dispositivos. Vuelve a iniciar sesión.',
  },
  expired: {
    en: 'You were signed out because your sign-in has run out. Please sign in again.',
    es: 'Se cerró tu sesión porque caducó. Vuelve a iniciar sesión.',
  },
};

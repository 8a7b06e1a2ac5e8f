import type { Phrase } from '@church-directory/core';

export const signInMail = {
  // Plain ASCII, so that the code can be read in the raw mail: an accent has the whole line encoded.
  subject: {
    en: '{{code}} is your Church Directory code',
    es: '{{code}} es tu clave para el Directorio',
  },
  text: {
    en: 'Your code for the directory of {{place}}:\n\n{{code}}\n\n{{note}}It works once, for 15 minutes. Give it to no one.\nIf you did not ask for it, you can ignore this e-mail.\n',
    es: 'Tu código para el directorio de {{place}}:\n\n{{code}}\n\n{{note}}Sirve una sola vez, durante 15 minutos. No se lo des a nadie.\nSi no lo pediste, puedes ignorar este correo.\n',
  },
  anyChurch: { en: 'your church', es: 'tu iglesia' },
  whyLong: {
    en: 'It is longer than usual because many wrong codes were tried for this address.\n',
    es: 'Es más largo de lo normal porque se probaron muchos códigos incorrectos con este correo.\n',
  },
} satisfies Record<string, Phrase>;

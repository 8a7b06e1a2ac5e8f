import type { Phrase } from '@church-directory/core';

export const signInMail = {
  subject: {
    en: '{{code}} is your Church Directory code',
    es: '{{code}} es tu clave para el Directorio',
  },
  text: {
    en: 'Type this code in the app to sign in:\n\n{{code}}\n\nIt works once, for 15 minutes. If you did not ask for it, you can ignore this e-mail.\n',
    es: 'Escribe este código en la aplicación para iniciar sesión:\n\n{{code}}\n\nSirve una sola vez, durante 15 minutos. Si no lo pediste, puedes ignorar este correo.\n',
  },
} satisfies Record<string, Phrase>;

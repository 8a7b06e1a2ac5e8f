import type { Phrase } from '@church-directory/core';

export const announcementMail = {
  subject: { en: '{{church}}: {{title}}', es: '{{church}}: {{title}}' },
  text: {
    en: '{{body}}\n\n-- \nAnnounced by {{church}} on {{date}}.\nYou can turn these e-mails off in Settings: {{settings}}\n',
    es: '{{body}}\n\n-- \nAnunciado por {{church}} el {{date}}.\nPuedes desactivar estos correos en Ajustes: {{settings}}\n',
  },
} satisfies Record<string, Phrase>;

export const en = {
  contact: {
    call: 'Call',
    text: 'Text',
    copy: 'Copy',
    email: 'Send e-mail',
  },
  /** For screen readers, where several people have these buttons. */
  contactNamed: {
    call: 'Call {{name}}',
    text: 'Text {{name}}',
    copy: 'Copy the number: {{name}}',
  },
  copied: 'Copied {{phone}}',
  notCopied: 'The number could not be copied.',
  notOpened: 'That app did not open.',
  noContact: 'No phone or e-mail is listed.',
  churchHides: {
    both: 'Your church does not show phone numbers or e-mail addresses.',
    phone: 'Your church does not show phone numbers.',
    email: 'Your church does not show e-mail addresses.',
  },
  noPhone: 'No phone is listed.',
  noEmail: 'No e-mail is listed.',
  private: 'Private',
  unlisted: 'Private: not listed for members',
};

export const es: typeof en = {
  contact: {
    call: 'Llamar',
    text: 'Mensaje',
    copy: 'Copiar',
    email: 'Enviar correo',
  },
  contactNamed: {
    call: 'Llamar a {{name}}',
    text: 'Mensaje a {{name}}',
    copy: 'Copiar el número: {{name}}',
  },
  copied: 'Se copió {{phone}}',
  notCopied: 'No se pudo copiar el número.',
  notOpened: 'No se pudo abrir esa aplicación.',
  noContact: 'No figura ningún teléfono ni correo.',
  churchHides: {
    both: 'Tu iglesia no muestra teléfonos ni correos.',
    phone: 'Tu iglesia no muestra teléfonos.',
    email: 'Tu iglesia no muestra correos.',
  },
  noPhone: 'No figura ningún teléfono.',
  noEmail: 'No figura ningún correo.',
  private: 'Privado',
  unlisted: 'Privado: no aparece para los miembros',
};

export const en = {
  waitingToSend: 'Waiting to be sent',
  willSend: 'This is saved on your device. It will be sent when you are back online.',
  notSent: 'Not sent',
  notSentBecause: 'Not sent. {{reason}}',
  alreadyWaiting: 'You already have a request waiting to be sent.',
  needsConnection:
    'This change needs a connection, because hidden details and birth years are never kept on your device.',
  becameHidden: 'Part of it has since been hidden, and may not stay on this device.',
  discard: 'Discard',
  discardTitle: 'Discard this?',
  discardMessage: 'It will be removed from this device.',
  followNotSent: 'Not sent: your change to birthday alerts for {{name}}. {{reason}}',
  someone: 'someone',
};

export const es: typeof en = {
  waitingToSend: 'Pendiente de envío',
  willSend: 'Está guardado en tu dispositivo. Se enviará cuando vuelvas a tener conexión.',
  notSent: 'No se envió',
  notSentBecause: 'No se envió. {{reason}}',
  alreadyWaiting: 'Ya tienes una solicitud pendiente de envío.',
  needsConnection:
    'Este cambio necesita conexión, porque los datos ocultos y el año de nacimiento nunca se guardan en tu dispositivo.',
  becameHidden: 'Una parte se ocultó después y no puede quedarse en este dispositivo.',
  discard: 'Descartar',
  discardTitle: '¿Descartarlo?',
  discardMessage: 'Se borrará de este dispositivo.',
  followNotSent: 'No se envió tu cambio en las alertas de cumpleaños de {{name}}. {{reason}}',
  someone: 'alguien',
};

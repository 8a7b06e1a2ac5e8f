export const en = {
  waitingToSend: 'Waiting to be sent',
  willSend: 'This is saved on your device. It will be sent when you are back online.',
  delayed: '{{reason}} This is saved on your device, and will be tried again.',
  notSent: 'Not sent',
  notSentBecause: 'Not sent. {{reason}}',
  alreadyWaiting: 'You already have a request waiting to be sent.',
  needsConnection:
    'This change needs a connection, because hidden details and birth years are never kept on your device.',
  becameHidden: 'Part of it has since been hidden, and may not stay on this device.',
  discard: 'Discard',
  discardTitle: 'Discard this?',
  discardRequest: 'It will be removed from this device, and withdrawn if it has already arrived.',
  discardApplication:
    'It will be removed from this device. If it has already arrived, it will show here as sent.',
  followNotSent: 'Not sent: your change to birthday alerts for {{name}}. {{reason}}',
  someone: 'someone',
};

export const es: typeof en = {
  waitingToSend: 'Pendiente de envío',
  willSend: 'Está guardado en tu dispositivo. Se enviará cuando vuelvas a tener conexión.',
  delayed: '{{reason}} Está guardado en tu dispositivo y se volverá a intentar.',
  notSent: 'No se envió',
  notSentBecause: 'No se envió. {{reason}}',
  alreadyWaiting: 'Ya tienes una solicitud pendiente de envío.',
  needsConnection:
    'Este cambio necesita conexión, porque los datos ocultos y el año de nacimiento nunca se guardan en tu dispositivo.',
  becameHidden: 'Una parte se ocultó después y no puede quedarse en este dispositivo.',
  discard: 'Descartar',
  discardTitle: '¿Descartarlo?',
  discardRequest: 'Se borrará de este dispositivo y, si ya llegó, se retirará.',
  discardApplication: 'Se borrará de este dispositivo. Si ya llegó, aparecerá aquí como enviada.',
  followNotSent: 'No se envió tu cambio en las alertas de cumpleaños de {{name}}. {{reason}}',
  someone: 'alguien',
};

export const en = {
  emptyTitle: 'No notices yet',
  emptyMessage:
    'Announcements from your church, and birthdays that you follow, will be listed here.',
  alertsOff: {
    askable: 'Alerts are off on this device. You can still read everything under Notices.',
    blocked:
      'Alerts are off on this device. To get them, allow notifications in your phone’s or browser’s settings. You can still read everything under Notices.',
    unsupported:
      'Alerts are off, because this browser cannot show them. You can still read everything under Notices.',
  },
  turnOn: 'Turn on alerts',
  contact: 'Contact {{name}}',
  birthdayAlertsOff:
    'Birthday alerts are off in Settings. This birthday will be listed under Notices.',
};

export const es: typeof en = {
  emptyTitle: 'Aún no hay avisos',
  emptyMessage: 'Aquí verás los anuncios de tu iglesia y los cumpleaños que sigas.',
  alertsOff: {
    askable: 'Las alertas están desactivadas en este dispositivo. Puedes leerlo todo en Avisos.',
    blocked:
      'Las alertas están desactivadas en este dispositivo. Para recibirlas, permite las notificaciones en los ajustes del teléfono o del navegador. Puedes leerlo todo en Avisos.',
    unsupported:
      'Las alertas están desactivadas porque este navegador no puede mostrarlas. Puedes leerlo todo en Avisos.',
  },
  turnOn: 'Activar las alertas',
  contact: 'Contactar a {{name}}',
  birthdayAlertsOff:
    'Las alertas de cumpleaños están desactivadas en Ajustes. Este cumpleaños aparecerá en Avisos.',
};

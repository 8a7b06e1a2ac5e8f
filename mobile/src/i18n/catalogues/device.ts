export const en = {
  slowStart:
    'This device is slow to open the directory. Close any other tabs that show it, then try again.',
  lostRequest: 'A request was still waiting to be sent from this device, and is lost.',
  lostFollow:
    'A change to your birthday alerts was still waiting to be sent from this device, and is lost.',
  homeScreenTip:
    'To keep the directory on this device when you have no signal, tap Share in Safari, then Add to Home Screen. Open it from there, and sign in once more if it asks.',
  gotIt: 'Got it',
};

export const es: typeof en = {
  slowStart:
    'Este dispositivo tarda en abrir el directorio. Cierra las otras pestañas que lo muestren y vuelve a intentarlo.',
  lostRequest: 'Una solicitud seguía pendiente de envío en este dispositivo y se perdió.',
  lostFollow:
    'Un cambio en tus alertas de cumpleaños seguía pendiente de envío en este dispositivo y se perdió.',
  homeScreenTip:
    'Para tener el directorio en este dispositivo aunque no haya señal, toca Compartir en Safari y luego Agregar a inicio. Ábrelo desde ahí e inicia sesión otra vez si te lo pide.',
  gotIt: 'Entendido',
};

export const en = {
  intro:
    'Households with their photos and contact details. It holds only what every member may see: nothing hidden or private, and no one unlisted.',
  who: 'Who is in it',
  paper: 'Paper',
  size: { letter: 'Letter', a4: 'A4' },
  print: 'Print or save as PDF',
  pdfHint: 'For a file, choose PDF in the window that opens.',
  qrCode: 'QR code of the join link',
  linkHint: 'This link fills in the code.',
  onlyHere: 'This link works only on this computer. Ask whoever runs the server to set PUBLIC_URL.',
  printNotice: 'Print a notice',
};

export const es: typeof en = {
  intro:
    'Los hogares con sus fotos y datos de contacto. Solo lleva lo que todo miembro puede ver: nada oculto ni privado, y nadie que no aparezca en el directorio.',
  who: 'A quién incluye',
  paper: 'Papel',
  size: { letter: 'Carta', a4: 'A4' },
  print: 'Imprimir o guardar en PDF',
  pdfHint: 'Para tener un archivo, elige PDF en la ventana que se abre.',
  qrCode: 'Código QR del enlace para unirse',
  linkHint: 'Este enlace ya lleva el código.',
  onlyHere:
    'Este enlace solo funciona en esta computadora. Pide a quien administra el servidor que configure PUBLIC_URL.',
  printNotice: 'Imprimir un aviso',
};

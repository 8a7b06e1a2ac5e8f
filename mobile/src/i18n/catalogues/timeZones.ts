export const en = {
  label: 'Time zone',
  hint: 'Birthday alerts go out at 08:00 in this zone.',
  choose: 'Choose a time zone',
  search: 'Country, large city or zone',
};

export const es: typeof en = {
  label: 'Zona horaria',
  hint: 'Los avisos de cumpleaños salen a las 08:00 de esta zona.',
  choose: 'Elige una zona horaria',
  search: 'País, ciudad grande o zona',
};

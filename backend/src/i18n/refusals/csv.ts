import type { RefusalWording } from './wording';

export const csvRefusals = {
  csv_too_large: {
    status: 413,
    en: 'This file is larger than 2 MB. Remove the columns you do not need, or split it into smaller files.',
    es: 'El archivo pesa más de 2 MB. Quita las columnas que no necesites o divídelo en varios archivos.',
  },
  csv_too_many_rows: {
    status: 400,
    en: 'This file has more than 5,000 rows. Split it into smaller files and import them one by one.',
    es: 'El archivo tiene más de 5000 filas. Divídelo en varios archivos e impórtalos uno por uno.',
  },
  csv_too_many_people: {
    status: 400,
    en: 'The rows of this file hold more than 10,000 people. Split it into smaller files.',
    es: 'Las filas del archivo contienen más de 10 000 personas. Divídelo en varios archivos.',
  },
  csv_too_many_statuses: {
    status: 400,
    en: 'The status columns hold more than 50 different values. Check that the right column is chosen.',
    es: 'Las columnas de estado tienen más de 50 valores distintos. Revisa que sea la columna correcta.',
  },
  csv_too_many_columns: {
    status: 400,
    en: 'This file has more than 500 columns. Remove the ones you do not need.',
    es: 'El archivo tiene más de 500 columnas. Quita las que no necesites.',
  },
  csv_too_many_groups: {
    status: 400,
    en: 'This file lists more than 50,000 places in groups. Check the groups column, or split the file.',
    es: 'El archivo tiene más de 50 000 puestos en grupos. Revisa la columna de grupos o divide el archivo.',
  },
  csv_namesakes: {
    status: 400,
    en: 'More than 100 rows have the same name as row {{line}}. Check the name columns, and keep one row for each person.',
    es: 'Más de 100 filas tienen el mismo nombre que la fila {{line}}. Revisa las columnas del nombre y deja una fila por persona.',
  },
  csv_empty: {
    status: 400,
    en: 'This file has no people in it. It needs a row of column names, then one row for each person.',
    es: 'El archivo no contiene personas. Necesita una fila con los nombres de las columnas y una fila por persona.',
  },
  csv_not_text: {
    status: 400,
    en: 'This is not a CSV file. Open your list in Excel, Numbers or Google Sheets, save it as “CSV UTF-8”, and choose that file.',
    es: 'Este no es un archivo CSV. Abre tu lista en Excel, Numbers o Google Sheets, guárdala como «CSV UTF-8» y elige ese archivo.',
  },
  csv_quotes: {
    status: 400,
    en: 'A quotation mark (") in row {{line}} is out of place or never closed. Remove it, or save the file again from a spreadsheet.',
    es: 'Unas comillas (") de la fila {{line}} están fuera de lugar o sin cerrar. Quítalas o guarda el archivo de nuevo desde una hoja de cálculo.',
  },
  csv_no_header: {
    status: 400,
    en: 'This file has no row of column names. Add one at the top, such as: First name, Last name, E-mail.',
    es: 'Al archivo le falta la fila con los nombres de las columnas. Añádela arriba, por ejemplo: Nombre, Apellidos, Correo.',
  },
  csv_mapping: {
    status: 400,
    en: 'The file has {{columns}} columns, and the mapping must have one entry for each.',
    es: 'El archivo tiene {{columns}} columnas y la asignación debe tener una entrada para cada una.',
  },
  import_same_person: {
    status: 400,
    en: 'Rows {{first}} and {{second}} cannot both update {{name}}. Add one of them as a new person.',
    es: 'Las filas {{first}} y {{second}} no pueden actualizar ambas a {{name}}. Añade una como persona nueva.',
  },
  import_expired: {
    status: 404,
    en: 'This preview has expired, and nothing was imported. Preview the file again.',
    es: 'La vista previa caducó y no se importó nada. Vuelve a revisar el archivo.',
  },
  import_done: {
    status: 409,
    en: 'This file has already been imported.',
    es: 'Este archivo ya se importó.',
  },
  import_stale: {
    status: 409,
    en: 'Some of these people changed after the preview, so nothing was imported. Preview the file again.',
    es: 'Algunas de estas personas cambiaron después de la vista previa, así que no se importó nada. Vuelve a revisar el archivo.',
  },
  import_not_latest: {
    status: 409,
    en: 'Only the latest import can be undone.',
    es: 'Solo se puede deshacer la última importación.',
  },
  import_undone: {
    status: 409,
    en: 'This import has already been undone.',
    es: 'Esta importación ya se deshizo.',
  },
} satisfies RefusalWording;

import {
  explainProblems,
  fillIn,
  type FieldProblem,
  type Language,
  type Phrase,
  type PhraseValues,
} from '@church-directory/core';

/** What can be wrong with a row of an imported file, beyond what can be wrong in a form. */
const rowProblems = {
  noName: {
    en: 'A person needs both a first and a last name.',
    es: 'Cada persona necesita nombre y apellido.',
  },
  extraCells: {
    en: 'This row has more cells than there are columns. Look for a stray comma or semicolon.',
    es: 'Esta fila tiene más celdas que columnas. Busca una coma o un punto y coma de más.',
  },
  garbled: {
    en: 'Some letters were damaged when the file was saved. Type them again and save as “CSV UTF-8”.',
    es: 'Algunas letras se dañaron al guardar el archivo. Escríbelas de nuevo y guarda como «CSV UTF-8».',
  },
  roundedPhone: {
    en: 'The spreadsheet rounded this phone number. Format the column as text and type it again.',
    es: 'La hoja de cálculo redondeó este teléfono. Da formato de texto a la columna y escríbelo de nuevo.',
  },
  serialDate: {
    en: 'The spreadsheet saved this date as a number. Format the column as dates and save again.',
    es: 'La hoja de cálculo guardó esta fecha como número. Da formato de fecha a la columna y guarda de nuevo.',
  },
  dateOrder: {
    en: 'It is not clear whether the day or the month comes first. Choose the order of dates.',
    es: 'No está claro si va primero el día o el mes. Elige el orden de las fechas.',
  },
  otherOrder: {
    en: 'This date is not in the order that you chose for day and month.',
    es: 'Esta fecha no sigue el orden de día y mes que elegiste.',
  },
  status: { en: 'Write “active” or “archived”.', es: 'Escribe «activo» o «archivado».' },
  whoDied: {
    en: 'This row names two people, and it is not clear who has died. Write “(deceased)” after the name instead.',
    es: 'Esta fila nombra a dos personas y no está claro quién falleció. Escribe «(fallecido)» después del nombre.',
  },
  repeated: {
    en: 'This looks like the same person as row {{line}}. If it is someone else, give each their own e-mail or birthday.',
    es: 'Parece la misma persona que la fila {{line}}. Si es otra, pon a cada una su propio correo o fecha de nacimiento.',
  },
  repeatedId: {
    en: 'Row {{line}} has the same id, {{id}}. To add a new person, empty this row’s id.',
    es: 'La fila {{line}} tiene el mismo id, {{id}}. Para añadir a otra persona, vacía el id de esta fila.',
  },
  erased: {
    en: 'This person’s data was erased, so it is not imported again. Delete the row from your file.',
    es: 'Los datos de esta persona se borraron, así que no se importan de nuevo. Elimina la fila de tu archivo.',
  },
  namesakes: {
    en: 'Several people in the directory fit this row. Add a birthday or e-mail that tells them apart.',
    es: 'Varias personas del directorio coinciden con esta fila. Añade una fecha de nacimiento o un correo que las distinga.',
  },
  namesakeFamilies: {
    en: 'Several families are called “{{name}}”. Copy the right one’s familyId from an export.',
    es: 'Varias familias se llaman «{{name}}». Copia el familyId correcto de una exportación.',
  },
  otherFamily: {
    en: 'This row’s familyId belongs to the family “{{name}}”. To move the person, empty that cell; to rename the family, edit it in the app.',
    es: 'El familyId de esta fila es de la familia «{{name}}». Para cambiar a la persona de familia, vacía esa celda; para cambiar el nombre, edita la familia en la app.',
  },

  // These are notes, which do not stop a row.
  omitted: { en: 'This cell is left out.', es: 'Esta celda se omite.' },
  noHeading: {
    en: 'This has no column name, and is not saved.',
    es: 'Esto no tiene nombre de columna y no se guarda.',
  },
  unnamedSpouse: {
    en: 'Only one first name is given, so only one person is imported.',
    es: 'Solo hay un nombre de pila, así que se importa a una sola persona.',
  },
  sameName: {
    en: 'Row {{line}} has the same name. Leave one out if they are the same person.',
    es: 'La fila {{line}} tiene el mismo nombre. Omite una si son la misma persona.',
  },
  emptied: {
    en: 'Not applied: an import never empties “{{field}}”. Do that in the app.',
    es: 'No se aplica: una importación nunca vacía «{{field}}». Hazlo en la app.',
  },
  droppedGroup: {
    en: 'Not applied: an import takes no one out of {{name}}, or off its leaders. Do that in the app.',
    es: 'No se aplica: una importación no saca a nadie de {{name}} ni de sus líderes. Hazlo en la app.',
  },
  staysPrivate: {
    en: 'Not applied: an import never shows what is private. Do that in the app.',
    es: 'No se aplica: una importación nunca muestra lo que es privado. Hazlo en la app.',
  },
} satisfies Record<string, Phrase>;

export type RowProblemCode = keyof typeof rowProblems | FieldProblem;

export interface RowProblem {
  code: RowProblemCode;
  /** The header and the text of the cell at fault, if one is. */
  column?: string;
  value?: string;
  values?: PhraseValues;
}

const isOwn = (code: RowProblemCode): code is keyof typeof rowProblems => code in rowProblems;

export function explainRowProblem({ code, values }: RowProblem, language: Language): string {
  return isOwn(code)
    ? fillIn(rowProblems[code], language, values)
    : Object.values(explainProblems({ code }, language)).join('');
}

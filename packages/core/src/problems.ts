import type { z } from 'zod';
import type { Language, Phrase } from './language';

/** What can be wrong with one field. Forms, the API and the CSV import all use these words. */
const fieldProblems = {
  invalid: { en: 'This is not a valid value.', es: 'Este valor no es válido.' },
  required: { en: 'Please fill this in.', es: 'Completa este campo.' },
  unknown: { en: 'This field is not accepted here.', es: 'Este campo no se acepta aquí.' },
  name: { en: 'Use 1 to 50 characters.', es: 'Usa de 1 a 50 caracteres.' },
  tooLong: { en: 'This is too long. Please shorten it.', es: 'Es demasiado largo. Acórtalo.' },
  characters: {
    en: 'This has a character that cannot be stored.',
    es: 'Contiene un carácter que no se puede guardar.',
  },
  email: {
    en: 'Enter an e-mail address like name@example.org.',
    es: 'Escribe un correo como nombre@example.org.',
  },
  phone: {
    en: 'Enter a phone number of 7 to 15 digits.',
    es: 'Escribe un teléfono de 7 a 15 dígitos.',
  },
  date: { en: 'Enter a real date, with its year.', es: 'Escribe una fecha real, con el año.' },
  birthday: {
    en: 'Enter a real date. The year may be left out.',
    es: 'Escribe una fecha real. El año es opcional.',
  },
  future: { en: 'This date cannot be in the future.', es: 'Esta fecha no puede ser futura.' },
  timeZone: {
    en: 'Choose a time zone such as America/Chicago.',
    es: 'Elige una zona horaria como America/Mexico_City.',
  },
  signInCode: {
    en: 'Enter all the digits of the code in the e-mail.',
    es: 'Escribe todos los dígitos del código del correo.',
  },
  joinCode: {
    en: 'A join code has 6 letters and digits.',
    es: 'El código de la iglesia tiene 6 letras y números.',
  },
  serverAddress: {
    en: 'Enter an address like directory.example.org.',
    es: 'Escribe una dirección como directorio.example.org.',
  },
  noChanges: { en: 'Change at least one thing.', es: 'Cambia al menos un dato.' },
} satisfies Record<string, Phrase>;

export type FieldProblem = keyof typeof fieldProblems;
/** By field name; nested fields are joined with dots. */
export type Problems = Record<string, FieldProblem>;

/** The parameter that makes a zod rule report `name`. */
export function problem(name: FieldProblem): { error: FieldProblem } {
  return { error: name };
}

function isFieldProblem(message: string): message is FieldProblem {
  return Object.keys(fieldProblems).includes(message);
}

/** A list of a million bad items must not get a million answers. */
const MOST_PROBLEMS = 20;

/** The first problem of each field. */
export function problemsOf(error: z.ZodError): Problems {
  const problems = new Map<string, FieldProblem>();
  for (const issue of error.issues) {
    if (problems.size >= MOST_PROBLEMS) break;
    if (issue.code === 'unrecognized_keys') {
      for (const key of issue.keys.slice(0, MOST_PROBLEMS))
        problems.set([...issue.path, key].join('.'), 'unknown');
      continue;
    }
    const field = issue.path.join('.');
    if (!problems.has(field))
      problems.set(field, isFieldProblem(issue.message) ? issue.message : 'invalid');
  }
  return Object.fromEntries(problems);
}

export function explainProblems(problems: Problems, language: Language): Record<string, string> {
  return Object.fromEntries(
    Object.entries(problems).map(([field, name]) => [field, fieldProblems[name][language]]),
  );
}

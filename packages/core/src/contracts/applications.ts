import { z } from 'zod';
import { problem } from '../problems';
import type { Endpoints } from './endpoint';
import { clearable, lineField, phoneField, textField } from './fields';
import { applicationSchema } from './me';

/** A code is read aloud or copied from a bulletin, so case, spaces and dashes do not count. */
const joinCodeField = z
  .string(problem('joinCode'))
  .overwrite((text) => text.replace(/[\s-]/g, '').toUpperCase())
  .regex(/^[A-Z0-9]{6}$/, problem('joinCode'));

export const newApplication = z.strictObject({
  joinCode: joinCodeField,
  name: lineField(100),
  phone: phoneField,
  message: clearable(textField(500)),
});
export type NewApplication = z.infer<typeof newApplication>;

export const applicationEndpoints = {
  'POST /applications': { body: newApplication, isRepeatable: true, reply: applicationSchema },
} satisfies Endpoints;

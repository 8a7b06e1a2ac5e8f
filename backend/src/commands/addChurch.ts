import { churchDetails, emailField, explainProblems, problemsOf } from '@church-directory/core';
import type { Config } from '../config';
import { OperatorError } from '../operatorError';
import { addChurch } from '../services/church/churches';
import { withContext } from './withContext';

const options = churchDetails.extend({ adminEmail: emailField });

export async function addChurchCommand(config: Config, given: unknown): Promise<void> {
  const parsed = options.safeParse(given);
  if (!parsed.success) {
    const flag = (field: string) => `--${field.replace(/[A-Z]/g, '-$&').toLowerCase()}`;
    const problems = Object.entries(explainProblems(problemsOf(parsed.error), 'en'));
    throw new OperatorError(
      problems.map(([field, message]) => `${flag(field)}: ${message}`).join('\n'),
    );
  }
  const { adminEmail, ...details } = parsed.data;
  const { church } = await withContext(config, (context) =>
    addChurch(context, { ...details, admin: { email: adminEmail } }),
  );
  console.log(
    `Added ${church.name}. Its join code is ${church.joinCode}. ${adminEmail} can now sign in as its admin.`,
  );
}

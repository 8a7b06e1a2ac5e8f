import { adminRefusals } from './admin';
import { csvRefusals } from './csv';
import { editorsRefusals } from './editors';
import { generalRefusals } from './general';
import { joiningRefusals } from './joining';
import { noticesRefusals } from './notices';
import { requestsRefusals } from './requests';
import { signInRefusals } from './signIn';

export const refusals = {
  ...generalRefusals,
  ...signInRefusals,
  ...joiningRefusals,
  ...requestsRefusals,
  ...noticesRefusals,
  ...editorsRefusals,
  ...adminRefusals,
  ...csvRefusals,
};

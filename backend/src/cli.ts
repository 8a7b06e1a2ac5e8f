#!/usr/bin/env node
import { program } from 'commander';
import { addChurchCommand } from './commands/addChurch';
import { serve } from './commands/serve';
import { readConfig } from './config';
import { OperatorError } from './operatorError';
import { Refusal } from './refusal';

program
  .name('church-directory')
  .description('A private directory for congregations. Settings come from the environment.');

program
  .command('serve')
  .description('run the API and the web app')
  .action(() => serve(readConfig(process.env)));

program
  .command('add-church')
  .description('add a church and its first admin')
  .requiredOption('--name <name>', "the church's name")
  .requiredOption('--time-zone <zone>', 'such as America/Chicago')
  .requiredOption('--admin-email <address>', 'the address its admin signs in with')
  .action((options: unknown) => addChurchCommand(readConfig(process.env), options));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError || error instanceof Refusal)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}

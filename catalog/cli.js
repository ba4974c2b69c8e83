import { Command } from 'commander';
import { registerCompileCommands } from './compile/commands.js';
import { SourceError } from './read/SourceError.js';

const program = new Command('catalog').description('Check, build and publish the product catalog');

registerCompileCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof SourceError)) throw error;
  program.error(`error: ${error.message}`);
}

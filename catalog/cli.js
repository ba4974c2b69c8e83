import { Command } from 'commander';
import { CommandError } from './CommandError.js';
import { registerCompileCommands } from './compile/commands.js';
import { registerPublishCommand } from './publish/command.js';
import { registerRefreshRegistryCommand } from './registry/command.js';

const program = new Command('catalog').description('Check, build and publish the product catalog');

registerCompileCommands(program);
registerPublishCommand(program);
registerRefreshRegistryCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof CommandError)) throw error;
  program.error(`error: ${error.message}`);
}

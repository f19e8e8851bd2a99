import { addCoordinator } from './commands/add-coordinator';
import { checkSettings } from './commands/check-settings';
import { createProgram } from './commands/create-program';
import { describeError } from './commands/describe-error';
import { runServer } from './commands/run-server';

const USAGE = `Usage:
  npm start
  npm run check-settings -- [--email <address>]
  npm run create-program -- --name <name> --time-zone <IANA zone>
    --coordinator <email> [--department <name>] [--location <name>]...
  npm run add-coordinator -- --program <name or id> --coordinator <email>`;

async function runCommand(argv: string[]): Promise<void> {
  if (argv.includes('--help')) {
    return console.log(USAGE);
  }
  const [commandName = 'start', ...args] = argv;
  switch (commandName) {
    case 'start':
      return runServer();
    case 'check-settings':
      return checkSettings(args);
    case 'create-program':
      return createProgram(args);
    case 'add-coordinator':
      return addCoordinator(args);
    default:
      throw new Error(`Unknown command "${commandName}".\n${USAGE}`);
  }
}

runCommand(process.argv.slice(2)).catch((error: unknown) => {
  console.error(describeError(error));
  process.exit(1);
});

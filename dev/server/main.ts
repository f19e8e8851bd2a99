import { exitWithError } from '../exitWithError';
import { SAMPLE_PEOPLE } from '../sampleData/people';
import { createDevConfig } from './devConfig';
import { InMemoryDirectory } from './InMemoryDirectory';
import { startDevServer } from './startDevServer';

async function startWithSampleDirectory(): Promise<void> {
  const directory = new InMemoryDirectory();
  SAMPLE_PEOPLE.forEach(person => directory.addAccount(person));
  const config = createDevConfig({ LOG_LEVEL: 'warn', ...process.env });
  await startDevServer(config, directory);
  console.log(`API listening on http://${config.HOST}:${config.PORT}/api`);
}

startWithSampleDirectory().catch(exitWithError);

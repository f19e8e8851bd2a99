import { exitWithError } from '../exitWithError';
import { UNENROLLED_PEOPLE } from '../sampleData/people';
import { PREVIEW_PORT } from '../settings';
import { createDevConfig, SMS_GATEWAY_ADDRESS } from './devConfig';
import { SampleDirectory } from './SampleDirectory';
import { startDevServer } from './startDevServer';

async function startWithSampleDirectory(): Promise<void> {
  const config = createDevConfig({
    LOG_LEVEL: 'warn',
    SMS_GATEWAY_ADDRESS,
    ...process.env,
  });
  const directory = new SampleDirectory();
  UNENROLLED_PEOPLE.forEach(person => directory.addAccount(person));
  await startDevServer(config, directory, `http://localhost:${PREVIEW_PORT}`);
  console.log(`API listening on http://${config.HOST}:${config.PORT}/api`);
}

startWithSampleDirectory().catch(exitWithError);

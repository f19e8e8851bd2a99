// A server process that the simulation can kill:
// `simulationServer.js <database URL> <SMTP URL>`.
import { createDevConfig } from '../../../dev/server/devConfig';
import { TestDirectory } from '../../../e2e/support/TestDirectory';
import { createDependencies } from '../../src/create-dependencies';
import { createServer } from '../../src/create-server';

const config = createDevConfig({
  DATABASE_URL: process.argv[2],
  SMTP_URL: process.argv[3],
  LOG_LEVEL: 'silent',
});
const server = await createServer(
  createDependencies(config, new TestDirectory()),
);
await server.listen(0, '127.0.0.1');
process.on('disconnect', () => process.exit());
process.send(await server.getUrl());

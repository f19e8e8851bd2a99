import { defineConfig } from 'rolldown';
import serverConfig from '../server/rolldown.config.js';

// Entries that run the server's code need decorator metadata, so they are
// bundled. The output is under server/ so that it resolves the same packages.
export default defineConfig({
  ...serverConfig,
  cwd: import.meta.dirname,
  input: {
    start: 'start.ts',
    dev: 'server/main.ts',
    e2e: '../e2e/support/server.ts',
    simulationServer: '../server/test/simulation/instance.ts',
    bench: '../bench/main.ts',
    benchServer: '../bench/servers/main.ts',
  },
  output: {
    dir: '../server/build',
    format: 'esm',
    sourcemap: true,
    cleanDir: true,
  },
});

// Builds both release bundles to Hermes bytecode, and checks that neither they
// nor the server's build contain development or test code.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMES_COMPILER =
  'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc';
const MAX_BYTECODE_BYTES = 6_000_000;
const DEVELOPMENT_PATH = /(^|\/)(dev|e2e|bench|test|__tests__)\/|\.test\./;

function assertOnlyShippedSources(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const ownSources = sources
    .filter(source => !source.includes('node_modules/'))
    .map(source => source.replace(process.cwd(), ''));
  const developmentSources = ownSources.filter(source =>
    DEVELOPMENT_PATH.test(source),
  );

  assert.ok(
    ownSources.length > 0,
    `${sourceMapPath} lists no source of this repository`,
  );
  assert.deepEqual(
    developmentSources,
    [],
    `${sourceMapPath} includes ${developmentSources}`,
  );
}

function checkPhoneBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  const options = {
    '--platform': platform,
    '--dev': 'false',
    '--minify': 'false',
    '--entry-file': 'index.js',
    '--bundle-output': bundlePath,
    '--sourcemap-output': `${bundlePath}.map`,
  };
  execFileSync(
    'npx',
    ['expo', 'export:embed', ...Object.entries(options).flat()],
    {
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: 'https://wardtally.example.org',
      },
    },
  );
  assertOnlyShippedSources(`${bundlePath}.map`);

  // The flags of React Native's Gradle plugin.
  execFileSync(HERMES_COMPILER, [
    '-w',
    '-O',
    '-output-source-map',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const { size } = statSync(bytecodePath);
  assert.ok(
    size < MAX_BYTECODE_BYTES,
    `${bytecodePath} has ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
  );
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkPhoneBundle('android');
checkPhoneBundle('ios');

for (const fileName of readdirSync('server/dist').filter(name =>
  name.endsWith('.map'),
)) {
  assertOnlyShippedSources(`server/dist/${fileName}`);
}

// Checks that every dependency with native code is linked on both platforms.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const BUILD_FILES = {
  android: 'android/app/build.gradle',
  ios: 'ios/Wardtally.xcodeproj/project.pbxproj',
};
const EXPO_CLI_EXPRESSION = /require\.resolve\('@expo\/cli'[^"\\]*/;

function runAutolinking(command, platform) {
  const args = [
    'expo-modules-autolinking',
    command,
    '--platform',
    platform,
    '--json',
  ];
  return JSON.parse(execFileSync('npx', args, { encoding: 'utf8' }));
}

function listLinkedPackages(platform) {
  const { dependencies } = runAutolinking('react-native-config', platform);
  const { modules } = runAutolinking(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  return [
    ...Object.keys(dependencies),
    ...modules.map(module => module.packageName),
  ];
}

/** Runs the expression with which a release build locates its bundler. */
function assertExpoCliResolves(platform) {
  const buildFile = BUILD_FILES[platform];
  const match = readFileSync(buildFile, 'utf8').match(EXPO_CLI_EXPRESSION);
  assert.ok(match, `${buildFile} does not resolve @expo/cli`);
  execFileSync('node', ['--print', match[0]], { cwd: platform });
}

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

for (const platform of ['android', 'ios']) {
  assertExpoCliResolves(platform);
  const nativePackages = Object.keys(dependencies).filter(name =>
    existsSync(`node_modules/${name}/${platform}`),
  );
  const linkedPackages = listLinkedPackages(platform);
  const unlinkedPackages = nativePackages.filter(
    name => !linkedPackages.includes(name),
  );

  assert.ok(
    nativePackages.length > 0,
    `No native packages found for ${platform}`,
  );
  assert.deepEqual(
    unlinkedPackages,
    [],
    `Not autolinked on ${platform}: ${unlinkedPackages}`,
  );
  console.log(
    `${platform}: ${nativePackages.length} native packages are autolinked`,
  );
}

import { isAbsolute } from 'node:path';
import { defineConfig } from 'rolldown';

/** Only this repository's code is bundled; packages load from node_modules. */
function isExternalPackage(moduleId) {
  return !(
    moduleId.startsWith('.') ||
    moduleId.startsWith('\0') ||
    moduleId.startsWith('@wardtally/') ||
    moduleId.startsWith('@oxc-project/runtime') ||
    isAbsolute(moduleId)
  );
}

export default defineConfig({
  input: { main: 'src/main.ts' },
  platform: 'node',
  external: isExternalPackage,
  output: { dir: 'dist', format: 'esm', sourcemap: true, cleanDir: true },
});

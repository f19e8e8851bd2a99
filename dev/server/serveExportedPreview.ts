import { preview, type PreviewServer } from 'vite';

/** Serves the output of `npm run preview:export`, with the API on its origin. */
export function serveExportedPreview(
  port: number,
  apiUrl: string,
): Promise<PreviewServer> {
  return preview({
    configFile: false,
    logLevel: 'error',
    build: { outDir: 'dev/dist' },
    preview: {
      host: '127.0.0.1',
      port,
      strictPort: true,
      proxy: { '/api': apiUrl },
    },
  });
}

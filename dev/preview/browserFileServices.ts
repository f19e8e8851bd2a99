import { buildFileName, FILE_MIME_TYPES } from '@wardtally/domain';
import type { FileServices } from '../../src/services/device/fileServices';

export const browserFileServices: FileServices = {
  pickFile: formats =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = formats
        .map(format => (format === 'csv' ? '.csv,.tsv,.txt' : `.${format}`))
        .join(',');
      input.addEventListener('cancel', () => resolve(undefined));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(
          file && { name: file.name, sizeBytes: file.size, content: file },
        );
      });
      input.click();
    }),

  async saveAndOpenFile({ baseName, format, content }) {
    const link = document.createElement('a');
    link.download = buildFileName(baseName, format);
    link.href = URL.createObjectURL(
      new Blob([content], { type: FILE_MIME_TYPES[format] }),
    );
    link.click();
    URL.revokeObjectURL(link.href);
  },

  // In a browser, the app keeps no copy of a file.
  deleteCachedFiles: () => Promise.resolve(),
};

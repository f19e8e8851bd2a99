export const FILE_MIME_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  pdf: 'application/pdf',
} as const;

/** Also the extension of the file's name. */
export type FileFormat = keyof typeof FILE_MIME_TYPES;

/** Builds a name that is safe in a path, a URL and an HTTP header. */
export function buildFileName(baseName: string, format: FileFormat): string {
  return `${baseName.replace(/[^\w-]+/g, '-')}.${format}`;
}

/** The picker is cancelled unless a test gives `pickFile` a result. */
export function createTestFileServices() {
  return {
    pickFile: jest.fn(async () => undefined),
    saveAndOpenFile: jest.fn(async () => undefined),
    deleteCachedFiles: jest.fn(async () => undefined),
  };
}

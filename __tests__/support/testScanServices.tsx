export function createTestScanServices() {
  return {};
}

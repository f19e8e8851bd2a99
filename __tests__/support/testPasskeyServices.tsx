export function createTestPasskeyServices() {
  return {};
}

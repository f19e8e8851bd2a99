import type { FileServices } from '../fileServices';

export const nativeFileServices: FileServices = {};

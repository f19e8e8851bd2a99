import type { ScanServices } from '../scanServices';

export const nativeScanServices: ScanServices = {};

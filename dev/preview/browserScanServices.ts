import type { ScanServices } from '../../src/services/device/scanServices';

export const browserScanServices: ScanServices = {};

import { z } from 'zod';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from '../common';

export const MAX_DEVICE_NAME_LENGTH = 80;

export const deviceNameSchema = createTextSchema(MAX_DEVICE_NAME_LENGTH).regex(
  /^.+$/,
  'Use one line of text.',
);

export const signedInDeviceSchema = z.object({
  id: idSchema.describe('The id of the session.'),
  deviceName: z.string(),
  createdAt: instantSchema,
  lastActiveAt: instantSchema,
  isCurrent: z.boolean(),
});
export type SignedInDevice = z.infer<typeof signedInDeviceSchema>;

export const signedInDevicePageSchema = createPageSchema(signedInDeviceSchema);

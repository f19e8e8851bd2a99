import { Injectable } from '@nestjs/common';
import {
  createNotFoundError,
  type Page,
  type SignedInDevice,
} from '@wardtally/domain';
import { Database } from '../../db/database';
import type { RequestContext } from '../../http/request-context';
import { WriteService } from '../../http/write.service';
import { deleteSignedInDevice, listSignedInDevices } from './devices.queries';

@Injectable()
export class DevicesService {
  constructor(
    private readonly database: Database,
    private readonly writes: WriteService,
  ) {}

  async listDevices({
    user,
    now,
  }: RequestContext): Promise<Page<SignedInDevice>> {
    const items = await listSignedInDevices(this.database, user, now);
    return { items, nextCursor: null };
  }

  signOutDevice(
    context: RequestContext,
    sessionId: string,
  ): Promise<SignedInDevice> {
    const { user } = context;
    return this.writes.runWrite(context, async write => {
      const device = await deleteSignedInDevice(
        write.transaction,
        user,
        sessionId,
      );
      if (!device) {
        throw createNotFoundError('device');
      }
      write.recordChange({
        action: 'session.revoke',
        recordId: device.id,
        ownerId: user.id,
        fields: ['deviceName'],
        before: device,
      });
      return device;
    });
  }
}

import { Controller, Delete, Get } from '@nestjs/common';
import {
  ROLES,
  signedInDevicePageSchema,
  signedInDeviceSchema,
  type Page,
  type SignedInDevice,
} from '@wardtally/domain';
import { Roles } from '../../http/access';
import { IdParam } from '../../http/id-param';
import { Context, type RequestContext } from '../../http/request-context';
import { Responds } from '../../http/responds';
import { DevicesService } from './devices.service';

@Controller('api/devices')
@Roles(...ROLES)
export class DevicesController {
  constructor(private readonly devices: DevicesService) {}

  @Get()
  @Responds(200, signedInDevicePageSchema)
  listDevices(
    @Context() context: RequestContext,
  ): Promise<Page<SignedInDevice>> {
    return this.devices.listDevices(context);
  }

  @Delete(':id')
  @Responds(200, signedInDeviceSchema)
  signOutDevice(
    @Context() context: RequestContext,
    @IdParam() id: string,
  ): Promise<SignedInDevice> {
    return this.devices.signOutDevice(context, id);
  }
}

import { Controller, Get, Post } from '@nestjs/common';
import {
  okSchema,
  setupStatusSchema,
  type Ok,
  type SetupStatus,
} from '@wardtally/domain';
import { Roles } from '../../http/access';
import { Context, type RequestContext } from '../../http/request-context';
import { Responds } from '../../http/responds';
import { SetupStatusService } from './setup-status.service';

@Controller('api/setup-status')
@Roles('coordinator')
export class SetupStatusController {
  constructor(private readonly status: SetupStatusService) {}

  @Get()
  @Responds(200, setupStatusSchema)
  getSetupStatus(@Context() context: RequestContext): Promise<SetupStatus> {
    return this.status.getStatus(context);
  }

  @Post('skip-optional')
  @Responds(200, okSchema)
  skipOptionalSteps(@Context() context: RequestContext): Promise<Ok> {
    return this.status.skipOptionalSteps(context);
  }
}

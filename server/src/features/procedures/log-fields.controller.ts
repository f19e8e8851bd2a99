import { Body, Controller, Put } from '@nestjs/common';
import { logFieldSetSchema, type LogFieldSet } from '@wardtally/domain';
import { Roles } from '../../http/access';
import { Context, type RequestContext } from '../../http/request-context';
import { Responds } from '../../http/responds';
import { LogFieldsService } from './log-fields.service';

@Controller('api/log-fields')
@Roles('coordinator')
export class LogFieldsController {
  constructor(private readonly logFields: LogFieldsService) {}

  @Put()
  @Responds(200, logFieldSetSchema)
  updateFields(
    @Context() context: RequestContext,
    @Body({ schema: logFieldSetSchema }) body: LogFieldSet,
  ): Promise<LogFieldSet> {
    return this.logFields.updateFields(context, body);
  }
}

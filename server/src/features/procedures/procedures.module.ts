import { Module } from '@nestjs/common';
import { LogFieldsController } from './log-fields.controller';
import { LogFieldsService } from './log-fields.service';
import { LogReviewService } from './log-review.service';
import { PrivilegesController } from './privileges.controller';
import { PrivilegesService } from './privileges.service';
import { ProcedureLogsController } from './procedure-logs.controller';
import { ProcedureLogsService } from './procedure-logs.service';

@Module({
  controllers: [
    ProcedureLogsController,
    PrivilegesController,
    LogFieldsController,
  ],
  providers: [
    ProcedureLogsService,
    LogReviewService,
    PrivilegesService,
    LogFieldsService,
  ],
})
export class ProceduresModule {}

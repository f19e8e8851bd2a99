import { Body, Controller, Get, Post, Put, Query } from '@nestjs/common';
import {
  batchConfirmationRequestSchema,
  batchConfirmationResultSchema,
  logRejectionSchema,
  newProcedureLogSchema,
  procedureLogOverviewSchema,
  procedureLogPageSchema,
  procedureLogQuerySchema,
  procedureLogSchema,
  procedureLogUpdateSchema,
  versionBodySchema,
  type BatchConfirmationRequest,
  type BatchConfirmationResult,
  type LogRejection,
  type NewProcedureLog,
  type Page,
  type ProcedureLog,
  type ProcedureLogOverview,
  type ProcedureLogQuery,
  type ProcedureLogUpdate,
  type VersionBody,
} from '@wardtally/domain';
import { Roles } from '../../http/access';
import { IdParam } from '../../http/id-param';
import { Context, type RequestContext } from '../../http/request-context';
import { Responds } from '../../http/responds';
import { LogReviewService } from './log-review.service';
import { ProcedureLogsService } from './procedure-logs.service';

@Controller('api/procedure-logs')
export class ProcedureLogsController {
  constructor(
    private readonly logs: ProcedureLogsService,
    private readonly reviews: LogReviewService,
  ) {}

  @Get()
  @Roles('gme', 'faculty')
  @Responds(200, procedureLogPageSchema)
  listLogs(
    @Context() context: RequestContext,
    @Query({ schema: procedureLogQuerySchema }) query: ProcedureLogQuery,
  ): Promise<Page<ProcedureLog>> {
    return this.logs.listLogs(context.user, query);
  }

  @Get('overview')
  @Roles('gme', 'faculty')
  @Responds(200, procedureLogOverviewSchema)
  getOverview(
    @Context() context: RequestContext,
  ): Promise<ProcedureLogOverview> {
    return this.logs.getOverview(context.user);
  }

  @Get(':id')
  @Roles('gme', 'faculty')
  @Responds(200, procedureLogSchema)
  getLog(
    @Context() context: RequestContext,
    @IdParam() id: string,
  ): Promise<ProcedureLog> {
    return this.logs.getLog(context.user, id);
  }

  @Post()
  @Roles('gme')
  @Responds(201, procedureLogSchema)
  createLog(
    @Context() context: RequestContext,
    @Body({ schema: newProcedureLogSchema }) body: NewProcedureLog,
  ): Promise<ProcedureLog> {
    return this.logs.createLog(context, body);
  }

  @Put(':id')
  @Roles('gme')
  @Responds(200, procedureLogSchema)
  updateLog(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @Body({ schema: procedureLogUpdateSchema }) body: ProcedureLogUpdate,
  ): Promise<ProcedureLog> {
    return this.logs.updateLog(context, id, body);
  }

  @Post(':id/confirm')
  @Roles('faculty')
  @Responds(200, procedureLogSchema)
  confirmLog(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @Body({ schema: versionBodySchema }) { version }: VersionBody,
  ): Promise<ProcedureLog> {
    return this.reviews.confirmLog(context, { id, version });
  }

  @Post(':id/reject')
  @Roles('faculty')
  @Responds(200, procedureLogSchema)
  rejectLog(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @Body({ schema: logRejectionSchema }) body: LogRejection,
  ): Promise<ProcedureLog> {
    return this.reviews.rejectLog(context, id, body);
  }

  @Post('confirm-all')
  @Roles('faculty')
  @Responds(200, batchConfirmationResultSchema)
  confirmLogs(
    @Context() context: RequestContext,
    @Body({ schema: batchConfirmationRequestSchema })
    body: BatchConfirmationRequest,
  ): Promise<BatchConfirmationResult> {
    return this.reviews.confirmLogs(context, body.logs);
  }
}

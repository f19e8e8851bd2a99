import { Body, Controller, Get, Post, Put, Query } from '@nestjs/common';
import {
  hourHistoryPageSchema,
  hourReminderResultSchema,
  pageQuerySchema,
  reportRangeQuerySchema,
  reportTraineePageSchema,
  supervisionOverrideSchema,
  supervisionOverrideUpdateSchema,
  traineeOverviewPageSchema,
  traineeReviewSchema,
  type HourHistoryEvent,
  type HourReminderResult,
  type Page,
  type PageQuery,
  type ReportRangeQuery,
  type ReportTrainee,
  type SupervisionOverride,
  type SupervisionOverrideUpdate,
  type TraineeOverview,
  type TraineeReview,
} from '@wardtally/domain';
import { Roles } from '../../http/access';
import { IdParam } from '../../http/id-param';
import { Context, type RequestContext } from '../../http/request-context';
import { Responds } from '../../http/responds';
import { HourRemindersService } from './hour-reminders.service';
import { OverviewService } from './overview.service';
import { SupervisionService } from './supervision.service';
import { TraineesService } from './trainees.service';

@Controller('api/trainees')
@Roles('coordinator')
export class TraineesController {
  constructor(
    private readonly trainees: TraineesService,
    private readonly overview: OverviewService,
    private readonly reminders: HourRemindersService,
    private readonly supervision: SupervisionService,
  ) {}

  @Get()
  @Responds(200, reportTraineePageSchema)
  listTrainees(
    @Context() context: RequestContext,
  ): Promise<Page<ReportTrainee>> {
    return this.trainees.listTrainees(context);
  }

  @Get('overview')
  @Responds(200, traineeOverviewPageSchema)
  listOverview(
    @Context() context: RequestContext,
  ): Promise<Page<TraineeOverview>> {
    return this.overview.listOverview(context);
  }

  @Post('hour-reminders')
  @Responds(200, hourReminderResultSchema)
  sendHourReminders(
    @Context() context: RequestContext,
  ): Promise<HourReminderResult> {
    return this.reminders.sendReminders(context);
  }

  @Get(':id/review')
  @Responds(200, traineeReviewSchema)
  getReview(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @Query({ schema: reportRangeQuerySchema }) query: ReportRangeQuery,
  ): Promise<TraineeReview> {
    return this.trainees.getReview(context, id, query);
  }

  @Get(':id/hour-history')
  @Responds(200, hourHistoryPageSchema)
  listHourHistory(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<HourHistoryEvent>> {
    return this.trainees.listHourHistory(context, id, query);
  }

  @Put(':id/supervision/:procedureId')
  @Responds(200, supervisionOverrideSchema)
  saveSupervisionOverride(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @IdParam('procedureId') procedureId: string,
    @Body({ schema: supervisionOverrideUpdateSchema })
    body: SupervisionOverrideUpdate,
  ): Promise<SupervisionOverride> {
    return this.supervision.saveOverride(context, id, procedureId, body);
  }
}

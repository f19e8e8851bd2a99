import { Body, Controller, Delete, Get, Post, Query } from '@nestjs/common';
import {
  schedulePreviewSchema,
  scheduleShiftPageSchema,
  scheduleShiftQuerySchema,
  scheduleShiftSchema,
  shiftEditSchema,
  versionQuerySchema,
  type Page,
  type SchedulePreview,
  type ScheduleShift,
  type ScheduleShiftQuery,
  type ShiftEdit,
  type VersionBody,
} from '@wardtally/domain';
import { Roles } from '../../../http/access';
import { IdParam } from '../../../http/id-param';
import { Context, type RequestContext } from '../../../http/request-context';
import { Responds } from '../../../http/responds';
import { SchedulePreviewsService } from '../previews/previews.service';
import { ScheduleShiftsService } from './shifts.service';

@Controller('api/schedule-shifts')
@Roles('coordinator')
export class ScheduleShiftsController {
  constructor(
    private readonly shifts: ScheduleShiftsService,
    private readonly previews: SchedulePreviewsService,
  ) {}

  @Get()
  @Responds(200, scheduleShiftPageSchema)
  listShifts(
    @Context() context: RequestContext,
    @Query({ schema: scheduleShiftQuerySchema }) query: ScheduleShiftQuery,
  ): Promise<Page<ScheduleShift>> {
    return this.shifts.listShifts(context, query);
  }

  @Post(':id/preview')
  @Responds(201, schedulePreviewSchema)
  previewEdit(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @Body({ schema: shiftEditSchema }) body: ShiftEdit,
  ): Promise<SchedulePreview> {
    return this.previews.previewEdit(context, id, body);
  }

  @Delete(':id')
  @Responds(200, scheduleShiftSchema)
  withdrawShift(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @Query({ schema: versionQuerySchema }) { version }: VersionBody,
  ): Promise<ScheduleShift> {
    return this.shifts.withdrawShift(context, { id, version });
  }
}

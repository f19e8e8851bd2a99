import { Body, Controller, Get, Post } from '@nestjs/common';
import {
  scheduleCorrectionSchema,
  schedulePreviewSchema,
  schedulePublicationSchema,
  shiftCountsSchema,
  shiftPatternSchema,
  type ScheduleCorrection,
  type SchedulePreview,
  type SchedulePublication,
  type ShiftCounts,
  type ShiftPattern,
} from '@wardtally/domain';
import { Roles } from '../../../http/access';
import { IdParam } from '../../../http/id-param';
import { Context, type RequestContext } from '../../../http/request-context';
import { Responds } from '../../../http/responds';
import { SchedulePreviewsService } from './previews.service';

@Controller('api/schedule-previews')
@Roles('coordinator')
export class SchedulePreviewsController {
  constructor(private readonly previews: SchedulePreviewsService) {}

  @Post()
  @Responds(201, schedulePreviewSchema)
  previewPattern(
    @Context() context: RequestContext,
    @Body({ schema: shiftPatternSchema }) body: ShiftPattern,
  ): Promise<SchedulePreview> {
    return this.previews.previewPattern(context, body);
  }

  @Get(':id')
  @Responds(200, schedulePreviewSchema)
  getPreview(
    @Context() context: RequestContext,
    @IdParam() id: string,
  ): Promise<SchedulePreview> {
    return this.previews.getPreview(context, id);
  }

  @Post(':id/corrections')
  @Responds(200, schedulePreviewSchema)
  correctPreview(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @Body({ schema: scheduleCorrectionSchema }) body: ScheduleCorrection,
  ): Promise<SchedulePreview> {
    return this.previews.correctPreview(context, id, body);
  }

  @Post(':id/publish')
  @Responds(200, shiftCountsSchema)
  publishPreview(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @Body({ schema: schedulePublicationSchema }) body: SchedulePublication,
  ): Promise<ShiftCounts> {
    return this.previews.publishPreview(context, id, body.checksum);
  }
}

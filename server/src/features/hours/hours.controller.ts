import {
  Body,
  Controller,
  Delete,
  Get,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import {
  batchApprovalRequestSchema,
  batchApprovalResultSchema,
  hourEntryPageSchema,
  hourEntryQuerySchema,
  hourEntrySchema,
  hourEntryUpdateSchema,
  newHourEntrySchema,
  versionBodySchema,
  versionQuerySchema,
  type BatchApprovalRequest,
  type BatchApprovalResult,
  type HourEntry,
  type HourEntryQuery,
  type HourEntryUpdate,
  type NewHourEntry,
  type Page,
  type VersionBody,
} from '@wardtally/domain';
import { Roles } from '../../http/access';
import { IdParam } from '../../http/id-param';
import { Context, type RequestContext } from '../../http/request-context';
import { Responds } from '../../http/responds';
import { HoursService } from './hours.service';

@Controller('api/hour-entries')
@Roles('gme')
export class HoursController {
  constructor(private readonly hours: HoursService) {}

  @Get()
  @Responds(200, hourEntryPageSchema)
  listEntries(
    @Context() context: RequestContext,
    @Query({ schema: hourEntryQuerySchema }) query: HourEntryQuery,
  ): Promise<Page<HourEntry>> {
    return this.hours.listEntries(context, query);
  }

  @Post()
  @Responds(201, hourEntrySchema)
  createEntry(
    @Context() context: RequestContext,
    @Body({ schema: newHourEntrySchema }) body: NewHourEntry,
  ): Promise<HourEntry> {
    return this.hours.createEntry(context, body);
  }

  @Put(':id')
  @Responds(200, hourEntrySchema)
  updateEntry(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @Body({ schema: hourEntryUpdateSchema }) body: HourEntryUpdate,
  ): Promise<HourEntry> {
    return this.hours.updateEntry(context, id, body);
  }

  @Delete(':id')
  @Responds(200, hourEntrySchema)
  deleteEntry(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @Query({ schema: versionQuerySchema }) { version }: VersionBody,
  ): Promise<HourEntry> {
    return this.hours.deleteEntry(context, { id, version });
  }

  @Post(':id/approve')
  @Responds(200, hourEntrySchema)
  approveEntry(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @Body({ schema: versionBodySchema }) { version }: VersionBody,
  ): Promise<HourEntry> {
    return this.hours.changeStatus(context, { id, version }, 'approve');
  }

  @Post(':id/did-not-work')
  @Responds(200, hourEntrySchema)
  markDidNotWork(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @Body({ schema: versionBodySchema }) { version }: VersionBody,
  ): Promise<HourEntry> {
    return this.hours.changeStatus(context, { id, version }, 'did-not-work');
  }

  @Post(':id/undo-did-not-work')
  @Responds(200, hourEntrySchema)
  undoDidNotWork(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @Body({ schema: versionBodySchema }) { version }: VersionBody,
  ): Promise<HourEntry> {
    return this.hours.changeStatus(
      context,
      { id, version },
      'undo-did-not-work',
    );
  }

  @Post('approve-all')
  @Responds(200, batchApprovalResultSchema)
  approveAllPending(
    @Context() context: RequestContext,
    @Body({ schema: batchApprovalRequestSchema }) body: BatchApprovalRequest,
  ): Promise<BatchApprovalResult> {
    return this.hours.approveEntries(context, body.entries, 'pending');
  }

  @Post('approve-scheduled')
  @Responds(200, batchApprovalResultSchema)
  approveScheduled(
    @Context() context: RequestContext,
    @Body({ schema: batchApprovalRequestSchema }) body: BatchApprovalRequest,
  ): Promise<BatchApprovalResult> {
    return this.hours.approveEntries(context, body.entries, 'scheduled');
  }
}

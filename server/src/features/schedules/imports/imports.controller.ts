import {
  Controller,
  Get,
  Post,
  Query,
  Req,
  type StreamableFile,
} from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import {
  SCHEDULE_FILE_FORMATS,
  scheduleImportQuerySchema,
  schedulePreviewSchema,
  scheduleTemplateQuerySchema,
  type ScheduleImportQuery,
  type SchedulePreview,
  type ScheduleTemplateQuery,
} from '@wardtally/domain';
import type { FastifyRequest } from 'fastify';
import { Roles } from '../../../http/access';
import { createDownload, RespondsWithFile } from '../../../http/downloads';
import { Context, type RequestContext } from '../../../http/request-context';
import { Responds } from '../../../http/responds';
import { ScheduleImportsService } from './imports.service';
import { readUpload } from './read-upload';

@Controller('api/schedule-imports')
@Roles('coordinator')
export class ScheduleImportsController {
  constructor(private readonly imports: ScheduleImportsService) {}

  @Post()
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: {
      type: 'object',
      required: ['file'],
      properties: { file: { type: 'string', format: 'binary' } },
    },
  })
  @Responds(201, schedulePreviewSchema)
  async previewFile(
    @Context() context: RequestContext,
    @Query({ schema: scheduleImportQuerySchema }) query: ScheduleImportQuery,
    @Req() request: FastifyRequest,
  ): Promise<SchedulePreview> {
    const content = await readUpload(request);
    return this.imports.previewFile(context, content, query.dateOrder);
  }

  @Get('template')
  @RespondsWithFile(SCHEDULE_FILE_FORMATS)
  async downloadTemplate(
    @Context() context: RequestContext,
    @Query({ schema: scheduleTemplateQuerySchema })
    { format }: ScheduleTemplateQuery,
  ): Promise<StreamableFile> {
    const content = await this.imports.createTemplate(context, format);
    return createDownload('schedule-template', format, content);
  }
}

import {
  Controller,
  Get,
  Param,
  Query,
  type StreamableFile,
} from '@nestjs/common';
import {
  ownReportKindSchema,
  ownReportQuerySchema,
  programReportKindSchema,
  programReportQuerySchema,
  REPORT_SHEET_FORMATS,
  reportRangeQuerySchema,
  TRAINEE_ROLES,
  type OwnReportKind,
  type OwnReportQuery,
  type ProgramReportKind,
  type ProgramReportQuery,
  type ReportRangeQuery,
} from '@wardtally/domain';
import { Roles } from '../../http/access';
import { createDownload, RespondsWithFile } from '../../http/downloads';
import { IdParam } from '../../http/id-param';
import { Context, type RequestContext } from '../../http/request-context';
import { ExportsService, type ExportedFile } from './exports.service';

function toDownload({
  baseName,
  format,
  content,
}: ExportedFile): StreamableFile {
  return createDownload(baseName, format, content);
}

@Controller('api')
export class ExportsController {
  constructor(private readonly exports: ExportsService) {}

  @Get('reports/:kind')
  @Roles('coordinator')
  @RespondsWithFile(REPORT_SHEET_FORMATS)
  async downloadProgramReport(
    @Context() context: RequestContext,
    @Param('kind', { schema: programReportKindSchema }) kind: ProgramReportKind,
    @Query({ schema: programReportQuerySchema }) query: ProgramReportQuery,
  ): Promise<StreamableFile> {
    return toDownload(
      await this.exports.exportProgramReport(context, kind, query),
    );
  }

  @Get('trainees/:id/packet')
  @Roles('coordinator')
  @RespondsWithFile(['pdf'])
  async downloadPacket(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @Query({ schema: reportRangeQuerySchema }) query: ReportRangeQuery,
  ): Promise<StreamableFile> {
    return toDownload(await this.exports.exportPacket(context, id, query));
  }

  @Get('me/reports/:kind')
  @Roles('gme')
  @RespondsWithFile(REPORT_SHEET_FORMATS)
  async downloadOwnReport(
    @Context() context: RequestContext,
    @Param('kind', { schema: ownReportKindSchema }) kind: OwnReportKind,
    @Query({ schema: ownReportQuerySchema }) query: OwnReportQuery,
  ): Promise<StreamableFile> {
    return toDownload(await this.exports.exportOwnReport(context, kind, query));
  }

  @Get('me/packet')
  @Roles(...TRAINEE_ROLES)
  @RespondsWithFile(['pdf'])
  async downloadOwnPacket(
    @Context() context: RequestContext,
    @Query({ schema: reportRangeQuerySchema }) query: ReportRangeQuery,
  ): Promise<StreamableFile> {
    return toDownload(
      await this.exports.exportPacket(context, context.user.id, query),
    );
  }
}

import { Injectable } from '@nestjs/common';
import {
  buildReportBaseName,
  getVisibleRange,
  truncateRange,
  type DateRange,
  type FileFormat,
  type OwnReportKind,
  type OwnReportQuery,
  type ProgramReportKind,
  type ProgramReportQuery,
  type ReportKind,
  type ReportRangeQuery,
  type ReportTrainee,
  type SheetReportKind,
} from '@wardtally/domain';
import { Database } from '../../db/database';
import {
  getRequestDate,
  type RequestContext,
} from '../../http/request-context';
import { WriteService } from '../../http/write.service';
import { writeSheet } from '../../sheets/write-sheet';
import { writePacket } from './packet/write-packet';
import { listOwnLogs } from './queries/procedures.queries';
import {
  getProgramName,
  getTrainee,
  listTraineesInScope,
} from './queries/trainees.queries';
import { createReportScope, type ReportScope } from './report-scope';
import { buildLogSheet } from './sheets/log-sheet';
import { buildProgramSheet } from './sheets/program-sheet';
import { TraineesService } from './trainees.service';

export interface ExportedFile {
  baseName: string;
  format: FileFormat;
  content: Buffer;
}

interface Export extends Omit<ExportedFile, 'baseName'> {
  kind: ReportKind;
  range: DateRange;
  /** Undefined for a report of the whole program. */
  trainee: ReportTrainee | undefined;
}

interface SheetRequest extends Pick<
  ProgramReportQuery,
  'format' | 'traineeId'
> {
  kind: SheetReportKind;
}

@Injectable()
export class ExportsService {
  constructor(
    private readonly database: Database,
    private readonly writes: WriteService,
    private readonly trainees: TraineesService,
  ) {}

  exportProgramReport(
    context: RequestContext,
    kind: ProgramReportKind,
    { format, traineeId, ...rangeQuery }: ProgramReportQuery,
  ): Promise<ExportedFile> {
    const scope = createReportScope(context, rangeQuery);
    return this.exportSheet(context, scope, { kind, format, traineeId });
  }

  exportOwnReport(
    context: RequestContext,
    kind: OwnReportKind,
    { format, ...rangeQuery }: OwnReportQuery,
  ): Promise<ExportedFile> {
    const scope = createReportScope(context, rangeQuery);
    const range = truncateRange(scope.range, getVisibleRange(scope.today).to);
    return this.exportSheet(
      context,
      { ...scope, range },
      { kind, format, traineeId: context.user.id },
    );
  }

  async exportPacket(
    context: RequestContext,
    traineeId: string,
    query: ReportRangeQuery,
  ): Promise<ExportedFile> {
    const { programId, programTimeZone } = context.user;
    const review = await this.trainees.getReview(context, traineeId, query);
    const content = await writePacket({
      ...review,
      programName: await getProgramName(this.database, programId),
      timeZone: programTimeZone,
      today: getRequestDate(context),
    });
    return this.recordExport(context, {
      kind: 'review-packet',
      range: review.range,
      trainee: review.trainee,
      format: 'pdf',
      content,
    });
  }

  private async exportSheet(
    context: RequestContext,
    scope: ReportScope,
    { kind, format, traineeId }: SheetRequest,
  ): Promise<ExportedFile> {
    const { database } = this;
    const { programId, range } = scope;
    const trainee = traineeId
      ? await getTrainee(database, programId, traineeId)
      : undefined;
    const trainees = trainee
      ? [trainee]
      : await listTraineesInScope(database, scope);
    const sheet =
      kind === 'procedure-logs'
        ? buildLogSheet(await listOwnLogs(database, scope, context.user.id))
        : buildProgramSheet(database, scope, kind, trainees);
    const content = await writeSheet(sheet, format);
    return this.recordExport(context, {
      kind,
      range,
      trainee,
      format,
      content,
    });
  }

  /** Returns the file only after its audit event has been committed. */
  private async recordExport(
    { user, now }: RequestContext,
    { kind, range, trainee, format, content }: Export,
  ): Promise<ExportedFile> {
    // Without the request's headers, which could backdate or deduplicate the event.
    await this.writes.runWrite({ user, now, savedAt: now }, async write => {
      const after = { kind, format, ...range };
      write.recordChange({
        action: 'report.export',
        recordId: trainee?.id ?? user.programId,
        ownerId: trainee?.id,
        fields: ['kind', 'format', 'from', 'to'],
        after,
      });
      return after;
    });
    return {
      baseName: buildReportBaseName(kind, range, trainee?.fullName),
      format,
      content,
    };
  }
}

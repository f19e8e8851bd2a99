import { Injectable } from '@nestjs/common';
import type {
  DateOrder,
  ScheduleFileFormat,
  SchedulePreview,
} from '@wardtally/domain';
import { Database } from '../../../db/database';
import type { RequestContext } from '../../../http/request-context';
import { toLocalDateTime } from '../../../time-zones';
import { listDepartments, listLocations } from '../../catalog/catalog.queries';
import { listActiveMembers } from '../../members/members.queries';
import { SchedulePreviewsService } from '../previews/previews.service';
import { ShiftTimeConverter } from '../shift-time-converter';
import { resolveDateOrder } from './date-order';
import {
  createLocationResolver,
  createTraineeResolver,
} from './name-resolvers';
import { parseRows } from './parse-rows';
import { readTable } from './read-table';
import { writeTemplate } from './template';

@Injectable()
export class ScheduleImportsService {
  constructor(
    private readonly database: Database,
    private readonly previews: SchedulePreviewsService,
  ) {}

  async previewFile(
    context: RequestContext,
    content: Buffer,
    requestedOrder: DateOrder | undefined,
  ): Promise<SchedulePreview> {
    const { programId, programTimeZone } = context.user;
    const table = await readTable(content);
    const draft = parseRows(table.rows, {
      dateOrder: resolveDateOrder(table, requestedOrder),
      today: toLocalDateTime(context.now, programTimeZone).date,
      converter: new ShiftTimeConverter(programTimeZone),
      trainees: createTraineeResolver(
        await listActiveMembers(this.database, programId),
      ),
      locations: createLocationResolver(
        await listLocations(this.database, programId),
        await listDepartments(this.database, programId),
      ),
    });
    // The request hash omits the file, so a reused key would return another file's preview.
    return this.previews.createPreview(
      { ...context, idempotency: undefined },
      draft,
    );
  }

  async createTemplate(
    { user, now }: RequestContext,
    format: ScheduleFileFormat,
  ): Promise<Buffer> {
    const members = await listActiveMembers(this.database, user.programId);
    const locations = await listLocations(this.database, user.programId);
    return writeTemplate(format, {
      today: toLocalDateTime(now, user.programTimeZone).date,
      email: members.find(member => member.role === 'gme')?.email,
      locationName: locations.find(location => !location.retired)?.name,
    });
  }
}

import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { assertVersion, type LogFieldSet } from '@wardtally/domain';
import type { RequestContext } from '../../http/request-context';
import { WriteService } from '../../http/write.service';
import { insertLogFieldSet, lockLogFieldSet } from './log-fields.queries';

@Injectable()
export class LogFieldsService {
  constructor(private readonly writes: WriteService) {}

  /** Appends a version. Omitting a field retires it; earlier logs keep it. */
  updateFields(
    context: RequestContext,
    { version, fields }: LogFieldSet,
  ): Promise<LogFieldSet> {
    const { programId } = context.user;
    return this.writes.runWrite(context, async write => {
      const before = await lockLogFieldSet(write.transaction, programId);
      assertVersion(before, version, 'list of fields');
      if (isDeepStrictEqual(before.fields, fields)) {
        return before;
      }
      const after = { version: version + 1, fields };
      await insertLogFieldSet(write.transaction, programId, after);
      write.recordChange({
        action: 'log_fields.update',
        recordId: programId,
        fields: ['version'],
        before,
        after,
      });
      return after;
    });
  }
}

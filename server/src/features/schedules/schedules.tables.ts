import type { HourFields, ScheduleDraft } from '@wardtally/domain';
import type { Generated } from 'kysely';
import type { JsonColumn } from '../../db/columns';

export interface SchedulesTables {
  published_shifts: HourFields & { entryId: string; userId: string };
  schedule_previews: {
    id: Generated<string>;
    programId: string;
    draft: JsonColumn<ScheduleDraft>;
    expiresAt: string;
  };
}

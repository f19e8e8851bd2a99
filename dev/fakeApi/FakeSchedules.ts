import {
  assertShiftChangeable,
  createNotFoundError,
  type ScheduleShift,
} from '@wardtally/domain';
import type { SchedulesApi } from '../../src/services/api/schedulesApi';
import { getDeviceDate } from '../../src/services/deviceTime';
import { completeApi } from './completeApi';
import type { FakeConnection } from './types';

/** Previews need the program's time zone and the file readers, so only the server has them. */
export class FakeSchedules {
  readonly shiftsById = new Map<string, ScheduleShift>();

  createApi({ handleRequest }: FakeConnection): SchedulesApi {
    return completeApi<SchedulesApi>({
      listShifts: ({ from = getDeviceDate(), to, userId }) =>
        handleRequest(() => ({
          items: [...this.shiftsById.values()].filter(
            shift =>
              shift.date >= from &&
              (!to || shift.date <= to) &&
              (!userId || shift.userId === userId),
          ),
          nextCursor: null,
        })),
      withdrawShift: ({ id, version }, metadata) =>
        handleRequest(() => {
          const shift = this.shiftsById.get(id);
          if (!shift) {
            throw createNotFoundError('shift');
          }
          assertShiftChangeable(shift, version);
          this.shiftsById.delete(id);
          return shift;
        }, metadata),
    });
  }
}

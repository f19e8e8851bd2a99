import type { Observation } from '@wardtally/domain';
import type {
  Write,
  WriteContext,
  WriteService,
} from '../../http/write.service';
import {
  getSupervisedObservation,
  updateObservation,
} from './observations.queries';

interface SupervisorChange {
  id: string;
  action: 'complete' | 'dispute';
  command(observation: Observation): Observation;
}

/** The level and the comment are answers, so they stay out of the audit log. */
export function recordObservationChange(
  write: Write,
  action: 'create' | SupervisorChange['action'],
  after: Observation,
  before?: Observation,
): void {
  write.recordChange({
    action: `observation.${action}`,
    recordId: after.id,
    ownerId: after.traineeId,
    fields: ['epaId', 'supervisorId', 'mode', 'status', 'disputedAt'],
    before,
    after,
  });
}

/**
 * `context.user` is the supervisor, in the app or on a signed link. Both take
 * that user's lock, so only one of two concurrent changes succeeds.
 */
export function changeSupervisedObservation(
  writes: WriteService,
  context: WriteContext,
  { id, action, command }: SupervisorChange,
): Promise<Observation> {
  return writes.runWrite(context, async write => {
    const before = await getSupervisedObservation(
      write.transaction,
      context.user.id,
      id,
    );
    const after = command(before);
    await updateObservation(write.transaction, after);
    recordObservationChange(write, action, after, before);
    return after;
  });
}

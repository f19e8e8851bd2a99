import { addDays } from '@wardtally/domain';
import { toInstant } from '../../server/src/time-zones';
import {
  insertObservationFromSpec,
  insertStarterEpas,
} from '../database/observations';
import type { SampleContext } from './context';
import type { SampleLogin } from './people';

type SampleObservation = [
  trainee: SampleLogin,
  supervisor: SampleLogin,
  epaNumber: number,
  ageDays: number,
  kind: 'request' | 'on_device' | 'disputed',
  level?: number,
  comment?: string,
];

const COMMENTS = {
  history: 'Focused and well ordered. Ask about anticoagulants earlier.',
  handover: 'Sickest patients first, with a clear plan for each. Keep it up.',
  consent: 'Risks were well explained. Check understanding with teach-back.',
  procedure: 'Good sterile technique. Lay out the whole tray before gloving.',
};

const SAMPLE_OBSERVATIONS: SampleObservation[] = [
  ['resident', 'faculty', 1, 118, 'on_device', 2],
  ['resident', 'faculty2', 1, 90, 'request', 2],
  ['resident', 'faculty3', 1, 55, 'on_device', 3],
  ['resident', 'faculty', 1, 27, 'request', 3],
  ['resident', 'faculty', 1, 6, 'on_device', 4, COMMENTS.history],
  ['resident', 'faculty2', 8, 104, 'request', 1],
  ['resident', 'faculty3', 8, 62, 'on_device', 2],
  ['resident', 'faculty2', 8, 8, 'request', 3, COMMENTS.handover],
  ['resident', 'faculty', 11, 34, 'on_device', 2, COMMENTS.consent],
  ['resident', 'faculty3', 12, 76, 'on_device', 2],
  ['resident', 'faculty2', 12, 41, 'disputed', 4],
  ['resident', 'faculty3', 12, 13, 'on_device', 3, COMMENTS.procedure],
  ['resident', 'faculty2', 6, 20, 'request'],
  ['resident', 'faculty', 11, 1, 'request'],
  ['resident2', 'faculty', 10, 12, 'request'],
  ['resident2', 'faculty2', 8, 30, 'on_device', 3],
  ['resident3', 'faculty', 6, 16, 'request', 3],
  ['resident4', 'faculty2', 10, 2, 'request'],
  ['resident4', 'faculty3', 1, 22, 'on_device', 2],
];

export async function insertSampleObservations({
  database,
  program,
  users,
  today,
}: SampleContext): Promise<void> {
  const epas = await insertStarterEpas(database, program.id);
  for (const sample of SAMPLE_OBSERVATIONS) {
    const [trainee, supervisor, epaNumber, ageDays, kind, level, comment = ''] =
      sample;
    const localTime = { date: addDays(today, -ageDays), time: '10:30' };
    await insertObservationFromSpec(database, {
      trainee: users[trainee],
      supervisor: users[supervisor],
      epa: epas[epaNumber - 1],
      observedAt: new Date(toInstant(localTime, program.timeZone)),
      rating: level ? { level, comment } : undefined,
      isOnDevice: kind !== 'request',
      isDisputed: kind === 'disputed',
    });
  }
}

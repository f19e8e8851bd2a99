import { randomUUID } from 'node:crypto';
import { addDays, MINUTE_MS } from '@wardtally/domain';
import fc from 'fast-check';
import { scanKind } from '../../../src/services/conferences/conferenceOutboxKinds';
import {
  fromDeviceLocal,
  getDeviceDate,
} from '../../../src/services/deviceTime';
import { completeEvaluationKind } from '../../../src/services/evaluations/evaluationOutboxKinds';
import {
  changeStatusKind,
  createEntryKind,
  deleteEntryKind,
  updateEntryKind,
} from '../../../src/services/hours/hourOutboxKinds';
import { createObservationKind } from '../../../src/services/observations/observationOutboxKinds';
import { buildRequest } from '../../../src/services/outbox/items';
import {
  createLogKind,
  updateLogKind,
} from '../../../src/services/procedures/procedureOutboxKinds';

const SLOT_MS = 60 * MINUTE_MS;

/** There are few slots, so some entries overlap and are rejected. */
function buildSlotFields({ locationId }, slotIndex, type) {
  const date = addDays(getDeviceDate(), -1 - (slotIndex % 10));
  const startMs =
    fromDeviceLocal({ date, time: '04:00' }).getTime() +
    Math.floor(slotIndex / 10) * SLOT_MS;
  return {
    date,
    start: new Date(startMs).toISOString(),
    end: new Date(startMs + SLOT_MS).toISOString(),
    locationId,
    type,
  };
}

function buildEntryActions(fixture, slotIndex) {
  const id = randomUUID();
  const fields = buildSlotFields(fixture, slotIndex, 'moonlighting');
  return [
    buildRequest(createEntryKind, [{ id }], { ...fields, type: 'clinical' }),
    buildRequest(updateEntryKind, [{ id, version: 1 }], fields),
    buildRequest(changeStatusKind, [{ id, version: 2 }], {
      action: 'approve',
      fields,
    }),
    buildRequest(deleteEntryKind, [{ id, version: 3 }], fields),
  ];
}

function buildLogActions(fixture) {
  const log = {
    ...fixture.buildLogBody(),
    performedAt: new Date().toISOString(),
    fieldsVersion: 1,
  };
  return [
    buildRequest(createLogKind, [log], log),
    buildRequest(updateLogKind, [{ id: log.id, version: 1 }], {
      ...log,
      fields: { ...log.fields, number: 2 },
    }),
  ];
}

function buildObservationActions(fixture) {
  const body = fixture.buildOnDeviceObservationBody();
  return [buildRequest(createObservationKind, [body], { body })];
}

async function buildEvaluationActions(fixture) {
  const { coordinator, gme, faculty } = fixture.users;
  const form = { ...fixture.buildFormBody(), audience: 'faculty' };
  await coordinator.api.post('/api/evaluation-forms', form);
  const { body: evaluation } = await gme.api.post('/api/evaluations', {
    id: randomUUID(),
    formId: form.id,
    evaluatorId: gme.id,
    subjectId: faculty.id,
  });
  const answers = { [fixture.inputs.questionId]: 4 };
  return [
    buildRequest(completeEvaluationKind, [evaluation], {
      ...evaluation,
      answers,
    }),
  ];
}

async function buildScanActions(fixture) {
  const { api } = fixture.users.coordinator;
  const conference = {
    ...fixture.buildConferenceBody(),
    start: new Date().toISOString(),
    end: new Date(Date.now() + SLOT_MS).toISOString(),
  };
  await api.post('/api/conferences', conference);
  const { body: code } = await api.get(
    `/api/conferences/${conference.id}/code`,
  );
  return [buildRequest(scanKind, [conference], { payload: code.payload })];
}

/** The life of one record: its first `actionCount` actions, in order. */
export const recordPlanArbitrary = fc.record({
  buildActions: fc.constantFrom(
    ...Array(4).fill(buildEntryActions),
    buildLogActions,
    buildObservationActions,
    buildEvaluationActions,
    buildScanActions,
  ),
  slotIndex: fc.nat(59),
  actionCount: fc.integer({ min: 1, max: 4 }),
  // The app restarts after the action with this index, if there is one.
  restartIndex: fc.nat(19),
});

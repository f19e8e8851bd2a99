// States who may call each route, with a request that succeeds on a
// ProgramFixture. access.test.ts fails for a route that is missing here.
import { ROLES } from '@wardtally/domain';
import { buildEntryBody } from '../hour-entries';
import { COORDINATOR_EXAMPLES } from './coordinator-examples';
import { NO_INPUT } from './send-example';
import { SETUP_EXAMPLES } from './setup-examples';

function buildVersionedRequest({ id }) {
  return { id, body: { version: 1 } };
}

function buildBatch({ id }) {
  return [{ id, version: 1 }];
}

const PUBLIC_EXAMPLES = {
  'GET /api/health': NO_INPUT,
  'GET /api/auth/methods': NO_INPUT,
  'POST /api/auth/passkey-options': NO_INPUT,
  'POST /api/auth/passcodes': ({ users }) => ({
    body: { email: users.gme.email },
  }),
  'POST /api/auth/sign-in': ({ users }) => ({
    body: { email: users.gme.email, passcode: '00000000' },
  }),
  'POST /api/auth/refresh': ({ users }) => ({
    body: { refreshToken: users.gme.refreshToken },
  }),
  'GET /.well-known/apple-app-site-association': NO_INPUT,
  'GET /.well-known/assetlinks.json': NO_INPUT,
  'GET /projector/{token}': ({ shared }) => ({ id: shared.conference.id }),
  'GET /observe/{token}': ({ personal }) => ({ id: personal.observation.id }),
  'POST /observe/{token}': ({ personal }) => ({
    id: personal.observation.id,
    body: { level: '1', comment: 'Good' },
  }),
  'GET /dispute/{token}': ({ personal }) => ({
    id: personal.onDeviceObservation.id,
  }),
  'POST /dispute/{token}': ({ personal }) => ({
    id: personal.onDeviceObservation.id,
  }),
};

const ALL_ROLES_EXAMPLES = {
  'POST /api/auth/sign-out': NO_INPUT,
  'GET /api/catalog': NO_INPUT,
  'GET /api/devices': NO_INPUT,
  'DELETE /api/devices/{id}': ({ personal }) => ({ id: personal.device.id }),
  'GET /api/passkeys': NO_INPUT,
  'POST /api/passkeys/options': NO_INPUT,
  'POST /api/passkeys': ({ inputs }) => ({
    body: { deviceName: 'Phone', attestation: inputs.attestation },
  }),
  'DELETE /api/passkeys/{id}': ({ personal }) => ({ id: personal.passkey.id }),
  'GET /api/evaluations': NO_INPUT,
  'GET /api/evaluations/{id}': ({ personal }) => ({
    id: personal.evaluation.id,
  }),
  'DELETE /api/evaluations/{id}': ({ personal }) => ({
    id: personal.evaluation.id,
  }),
};

const RESIDENT_EXAMPLES = {
  'GET /api/hour-entries': NO_INPUT,
  'POST /api/hour-entries': ({ users }) => ({
    body: buildEntryBody(users.gme),
  }),
  'PUT /api/hour-entries/{id}': ({ personal: { entry } }) => ({
    id: entry.id,
    body: { ...entry, type: 'moonlighting' },
  }),
  'DELETE /api/hour-entries/{id}': ({ personal }) => ({
    id: personal.entry.id,
    query: { version: 1 },
  }),
  'POST /api/hour-entries/{id}/approve': ({ personal }) =>
    buildVersionedRequest(personal.entry),
  'POST /api/hour-entries/{id}/did-not-work': ({ personal }) =>
    buildVersionedRequest(personal.shift),
  'POST /api/hour-entries/{id}/undo-did-not-work': ({ personal }) =>
    buildVersionedRequest(personal.skippedShift),
  'POST /api/hour-entries/approve-all': ({ personal }) => ({
    body: { entries: buildBatch(personal.entry) },
  }),
  'POST /api/hour-entries/approve-scheduled': ({ personal }) => ({
    body: { entries: buildBatch(personal.shift) },
  }),
  'GET /api/leave-days': NO_INPUT,
  'PUT /api/leave-days': () => ({
    body: { from: '2027-01-01', to: '2027-01-02', isLeave: true },
  }),
  'GET /api/violations': NO_INPUT,
  'PUT /api/violations/explanation': ({ personal }) => ({
    body: {
      rule: 'rest_8',
      entryIds: [personal.lateEntry.id, personal.entry.id],
      text: 'Late case',
    },
  }),
  'GET /api/me/reports/{kind}': () => ({ id: 'hours' }),
  'GET /api/privileges': NO_INPUT,
  'POST /api/procedure-logs': fixture => ({ body: fixture.buildLogBody() }),
  'PUT /api/procedure-logs/{id}': fixture => ({
    id: fixture.personal.log.id,
    body: { ...fixture.buildLogBody(), version: 1 },
  }),
  'GET /api/observations/progress': NO_INPUT,
  'POST /api/observations': fixture => ({
    body: fixture.buildOnDeviceObservationBody(),
  }),
};

const FACULTY_EXAMPLES = {
  'POST /api/procedure-logs/{id}/confirm': ({ personal }) =>
    buildVersionedRequest(personal.log),
  'POST /api/procedure-logs/{id}/reject': ({ personal }) => ({
    id: personal.log.id,
    body: { version: 1, reason: 'Wrong side' },
  }),
  'POST /api/procedure-logs/confirm-all': ({ personal }) => ({
    body: { logs: buildBatch(personal.log) },
  }),
  'GET /api/evaluation-subjects': () => ({ query: { role: 'gme' } }),
  'POST /api/observations/{id}/complete': ({ personal }) => ({
    id: personal.observation.id,
    body: { level: 1, comment: 'Good' },
  }),
  'POST /api/observations/{id}/dispute': ({ personal }) => ({
    id: personal.onDeviceObservation.id,
  }),
};

const EXAMPLES_BY_ACCESS = [
  ['public', PUBLIC_EXAMPLES],
  [ROLES, ALL_ROLES_EXAMPLES],
  [['gme'], RESIDENT_EXAMPLES],
  [['faculty'], FACULTY_EXAMPLES],
  [['coordinator'], { ...COORDINATOR_EXAMPLES, ...SETUP_EXAMPLES }],
  [
    ['gme', 'ume'],
    {
      'GET /api/me/packet': NO_INPUT,
      'GET /api/attendance': NO_INPUT,
      'POST /api/attendance/scans': ({ inputs }) => ({
        body: { payload: inputs.code.payload },
      }),
    },
  ],
  [
    ['gme', 'ume', 'faculty'],
    {
      'POST /api/evaluations': fixture => ({
        body: fixture.buildEvaluationBody(),
      }),
      'POST /api/evaluations/{id}/complete': ({ personal, inputs }) => ({
        id: personal.evaluation.id,
        body: {
          answers: { [inputs.questionId]: 3, [inputs.commentId]: 'Good' },
        },
      }),
    },
  ],
  [
    ['gme', 'faculty'],
    {
      'GET /api/procedure-logs': NO_INPUT,
      'GET /api/procedure-logs/overview': NO_INPUT,
      'GET /api/procedure-logs/{id}': ({ personal }) => ({
        id: personal.log.id,
      }),
    },
  ],
  [['gme', 'faculty', 'coordinator'], { 'GET /api/observations': NO_INPUT }],
  [['faculty', 'coordinator'], { 'GET /api/evaluation-releases': NO_INPUT }],
];

export const ROUTE_TABLE = EXAMPLES_BY_ACCESS.flatMap(([access, examples]) =>
  Object.entries(examples).map(([route, buildExample]) => ({
    route,
    access,
    buildExample,
  })),
);

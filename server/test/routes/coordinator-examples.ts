import { buildRow, CSV_HEADER } from '../schedules';
import { NO_INPUT } from './send-example';

function buildScheduleUpload({ users }) {
  const body = new FormData();
  body.append(
    'file',
    new Blob([`${CSV_HEADER}\n${buildRow(users.gme, 5)}`]),
    'schedule.csv',
  );
  return { body };
}

const buildTraineeRequest = ({ users }) => ({ id: users.gme.id });
const buildConferenceRequest = ({ shared }) => ({ id: shared.conference.id });
const buildAssignmentRequest = ({ personal }) => ({
  id: personal.assignment.id,
});
const buildFormVersionRequest = ({ shared }) => ({
  id: shared.form.id,
  body: { version: 1 },
});

export const COORDINATOR_EXAMPLES = {
  'GET /api/members': NO_INPUT,
  'POST /api/members': ({ users }) => ({
    body: {
      emails: ['new@example.org'],
      role: 'gme',
      homeDepartmentId: users.gme.homeDepartmentId,
    },
  }),

  'GET /api/conferences': NO_INPUT,
  'POST /api/conferences': fixture => ({ body: fixture.buildConferenceBody() }),
  'PUT /api/conferences/{id}': fixture => ({
    id: fixture.shared.conference.id,
    body: fixture.buildConferenceBody(),
  }),
  'DELETE /api/conferences/{id}': buildConferenceRequest,
  'GET /api/conferences/{id}/code': buildConferenceRequest,
  'GET /api/conferences/{id}/projector-link': buildConferenceRequest,
  'GET /api/conferences/{id}/roster': buildConferenceRequest,
  'POST /api/conferences/{id}/corrections': ({ shared, users }) => ({
    id: shared.conference.id,
    body: { userId: users.gme.id, action: 'add', reason: 'Flat battery' },
  }),

  'GET /api/evaluation-forms': NO_INPUT,
  'POST /api/evaluation-forms': fixture => ({ body: fixture.buildFormBody() }),
  'PUT /api/evaluation-forms/{id}': fixture => ({
    id: fixture.shared.form.id,
    body: { ...fixture.buildFormBody(), version: 1 },
  }),
  'POST /api/evaluation-forms/{id}/retire': buildFormVersionRequest,
  'POST /api/evaluation-forms/{id}/restore': buildFormVersionRequest,
  'POST /api/evaluations/{id}/remind': ({ personal }) => ({
    id: personal.evaluation.id,
  }),
  'GET /api/evaluation-assignments': NO_INPUT,
  'POST /api/evaluation-assignments': fixture => ({
    body: { ...fixture.buildAssignmentBody(), dueAt: '2027-03-01' },
  }),
  'POST /api/evaluation-assignments/{id}/remind': buildAssignmentRequest,
  'DELETE /api/evaluation-assignments/{id}': buildAssignmentRequest,

  'POST /api/epas': fixture => ({ body: fixture.buildEpaBody() }),
  'PUT /api/epas/{id}': fixture => ({
    id: fixture.shared.epa.id,
    body: { ...fixture.buildEpaBody(), retired: false, version: 1 },
  }),
  'POST /api/epas/add-starters': NO_INPUT,

  'GET /api/procedures/{id}/target-impact': ({ shared }) => ({
    id: shared.procedure.id,
    query: { target: 5 },
  }),
  'PUT /api/procedures/{id}/target': ({ shared }) => ({
    id: shared.procedure.id,
    body: { target: 5, supervision: 'direct', version: 1 },
  }),
  'PUT /api/log-fields': fixture => ({
    body: { version: 1, fields: fixture.buildLogFields().slice(0, 1) },
  }),

  'GET /api/schedule-shifts': ({ users }) => ({
    query: { userId: users.gme.id },
  }),
  'POST /api/schedule-shifts/{id}/preview': fixture => ({
    id: fixture.personal.shift.id,
    body: { ...fixture.buildShiftFields(), version: 1 },
  }),
  'DELETE /api/schedule-shifts/{id}': ({ personal }) => ({
    id: personal.shift.id,
    query: { version: 1 },
  }),
  'POST /api/schedule-previews': fixture => ({
    body: {
      ...fixture.buildShiftFields(),
      userIds: [fixture.users.gme.id],
      repeat: { lastDate: '2027-01-27', weekdays: [3] },
    },
  }),
  'GET /api/schedule-previews/{id}': ({ personal }) => ({
    id: personal.preview.id,
  }),
  'POST /api/schedule-previews/{id}/corrections': fixture => ({
    id: fixture.personal.preview.id,
    body: { kind: 'edit_row', row: 1, fields: fixture.buildShiftFields() },
  }),
  'POST /api/schedule-previews/{id}/publish': ({ personal: { preview } }) => ({
    id: preview.id,
    body: { checksum: preview.checksum },
  }),
  'POST /api/schedule-imports': buildScheduleUpload,
  'GET /api/schedule-imports/template': NO_INPUT,

  'GET /api/trainees': NO_INPUT,
  'GET /api/trainees/overview': NO_INPUT,
  'POST /api/trainees/hour-reminders': NO_INPUT,
  'GET /api/trainees/{id}/review': buildTraineeRequest,
  'GET /api/trainees/{id}/hour-history': buildTraineeRequest,
  'GET /api/trainees/{id}/packet': buildTraineeRequest,
  'PUT /api/trainees/{id}/supervision/{procedureId}': ({ users, shared }) => ({
    id: users.gme.id,
    secondId: shared.procedure.id,
    body: { supervision: 'oversight', reason: 'Assessed', version: 0 },
  }),
  'GET /api/reports/{kind}': ({ users }) => ({
    id: 'hours',
    query: { traineeId: users.gme.id },
  }),
};

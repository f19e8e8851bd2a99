import { randomUUID } from 'node:crypto';
import { NO_INPUT } from './send-example';

function buildMembershipBody({ role, homeDepartmentId }) {
  return { role, homeDepartmentId, version: 1 };
}

function buildNewEntry(fields = {}) {
  return { body: { id: randomUUID(), name: randomUUID(), ...fields } };
}

function buildEntryUpdate(id, fields = {}) {
  return {
    id,
    body: { name: 'Renamed', retired: false, version: 1, ...fields },
  };
}

export const SETUP_EXAMPLES = {
  'GET /api/memberships': NO_INPUT,
  'GET /api/memberships/{id}': ({ users }) => ({ id: users.gme.id }),
  'PUT /api/memberships/{id}': ({ users }) => ({
    id: users.ume.id,
    body: buildMembershipBody(users.gme),
  }),
  'POST /api/memberships/{id}/deactivate': ({ users }) => ({
    id: users.gme.id,
    body: { version: 1 },
  }),
  'POST /api/memberships/{id}/reactivate': ({ users: { formerFaculty } }) => ({
    id: formerFaculty.id,
    body: buildMembershipBody(formerFaculty),
  }),
  'GET /api/memberships/{id}/waiting-work': ({ users }) => ({
    id: users.formerFaculty.id,
  }),
  'POST /api/memberships/{id}/waiting-work/redirect': ({
    users,
    personal,
  }) => ({
    id: users.formerFaculty.id,
    body: { facultyId: users.faculty.id, itemIds: [personal.waitingLog.id] },
  }),
  'POST /api/departments': () => buildNewEntry(),
  'PUT /api/departments/{id}': ({ users }) =>
    buildEntryUpdate(users.gme.homeDepartmentId),
  'POST /api/locations': ({ users }) =>
    buildNewEntry({ departmentId: users.gme.homeDepartmentId }),
  'PUT /api/locations/{id}': ({ users, locationId }) =>
    buildEntryUpdate(locationId, { departmentId: users.gme.homeDepartmentId }),
  'POST /api/procedures': ({ locationId }) =>
    buildNewEntry({ locationIds: [locationId] }),
  'PUT /api/procedures/{id}': ({ shared, locationId }) =>
    buildEntryUpdate(shared.procedure.id, { locationIds: [locationId] }),
  'GET /api/setup-status': NO_INPUT,
  'POST /api/setup-status/skip-optional': NO_INPUT,
};

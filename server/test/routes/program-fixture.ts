import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { insertProcedures } from '../../../dev/database/procedureRecords';
import { NOW, TODAY } from '../fake-clock';
import { buildEntryBody, insertScheduledShift } from '../hour-entries';
import { addPasskey, createAttestation } from '../passkeys';
import { SoftwareAuthenticator } from '../software-authenticator';

/** One program with a person of each role and a record of each kind. */
export class ProgramFixture {
  program;
  users = {};
  /** Records that only the people named in them, and the coordinator, may use. */
  personal = {};
  /** Records of the whole program. */
  shared = {};
  inputs = {};

  static async create(server) {
    const fixture = new ProgramFixture();
    fixture.program = await server.createProgram();
    for (const role of ['gme', 'ume', 'faculty', 'coordinator']) {
      fixture.users[role] = await server.createUser(role, {
        program: fixture.program,
      });
    }
    await fixture.createSharedRecords(server);
    await fixture.createHourRecords(server);
    await fixture.createOtherPersonalRecords();
    await fixture.createFormerFaculty(server);
    return fixture;
  }

  get locationId() {
    return this.program.locationIds['Main OR'];
  }

  buildFormBody() {
    const questions = [
      { id: this.inputs.questionId, text: 'Skill', kind: 'scale', scaleMax: 5 },
      { id: this.inputs.commentId, text: 'Comment', kind: 'text' },
    ];
    return { id: randomUUID(), name: 'Rotation', audience: 'gme', questions };
  }

  buildEpaBody() {
    return {
      id: randomUUID(),
      code: randomUUID().slice(0, 6),
      title: 'Handover',
      levels: ['Low', 'High'],
    };
  }

  buildConferenceBody() {
    return {
      id: randomUUID(),
      title: 'Rounds',
      start: NOW,
      end: '2027-01-08T18:00:00Z',
      locationId: this.locationId,
    };
  }

  buildLogFields() {
    return ['text', 'number', 'date'].map(type => ({
      key: type,
      label: type,
      type,
      required: true,
      options: [],
    }));
  }

  buildLogBody() {
    return {
      id: randomUUID(),
      procedureId: this.shared.procedure.id,
      locationId: this.locationId,
      performedAt: NOW,
      fields: { text: 'Left', number: 1, date: TODAY },
      observerId: this.users.faculty.id,
    };
  }

  buildEvaluationBody() {
    return {
      id: randomUUID(),
      formId: this.shared.form.id,
      evaluatorId: this.users.faculty.id,
      subjectId: this.users.gme.id,
    };
  }

  buildAssignmentBody() {
    const { id, formId, ...pair } = this.buildEvaluationBody();
    return { id, formId, dueAt: '2027-02-01', pairs: [pair] };
  }

  buildObservationBody() {
    return {
      id: randomUUID(),
      epaId: this.shared.epa.id,
      mode: 'request',
      supervisorId: this.users.faculty.id,
    };
  }

  buildOnDeviceObservationBody() {
    return {
      ...this.buildObservationBody(),
      mode: 'on_device',
      supervisorName: 'Ada Moss',
      level: 1,
      comment: 'Good',
      attested: true,
    };
  }

  buildShiftFields() {
    return {
      date: '2027-01-20',
      startTime: '07:00',
      endTime: '19:00',
      endDayOffset: 0,
      locationId: this.locationId,
      type: 'clinical',
    };
  }

  private async sendRequest(role, method, path, body?) {
    const response = await this.users[role].api.sendRequest(
      method,
      `/api/${path}`,
      body,
    );
    expect(response.status, `${path}: ${response.body.message}`).toBeLessThan(
      300,
    );
    return response.body;
  }

  private async createSharedRecords(server) {
    const { shared, inputs } = this;
    const postRecord = (path, body) =>
      this.sendRequest('coordinator', 'POST', path, body);
    const { Suture } = await insertProcedures(server.database, this.program, [
      { name: 'Suture', locations: ['Main OR'], target: 2 },
    ]);
    inputs.questionId = randomUUID();
    inputs.commentId = randomUUID();

    shared.procedure = { id: Suture };
    shared.form = await postRecord('evaluation-forms', this.buildFormBody());
    shared.epa = await postRecord('epas', this.buildEpaBody());
    shared.conference = await postRecord(
      'conferences',
      this.buildConferenceBody(),
    );
    await this.sendRequest('coordinator', 'PUT', 'log-fields', {
      version: 0,
      fields: this.buildLogFields(),
    });
    inputs.code = await this.sendRequest(
      'coordinator',
      'GET',
      `conferences/${shared.conference.id}/code`,
    );
  }

  private async createHourRecords(server) {
    const { personal, users } = this;
    const postEntry = options =>
      this.sendRequest(
        'gme',
        'POST',
        'hour-entries',
        buildEntryBody(users.gme, options),
      );
    personal.lateEntry = await postEntry({ dayOffset: -2, time: '12:00' });
    personal.entry = await postEntry({ dayOffset: -1 });
    personal.shift = await insertScheduledShift(server, users.gme, -5);
    personal.skippedShift = await insertScheduledShift(server, users.gme, -6, {
      source: 'scheduled',
      status: 'did_not_work',
    });
    personal.preview = await this.sendRequest(
      'coordinator',
      'POST',
      'schedule-previews',
      { ...this.buildShiftFields(), userIds: [users.gme.id] },
    );
  }

  private async createOtherPersonalRecords() {
    const { personal, users } = this;
    personal.log = await this.sendRequest(
      'gme',
      'POST',
      'procedure-logs',
      this.buildLogBody(),
    );
    personal.evaluation = await this.sendRequest(
      'gme',
      'POST',
      'evaluations',
      this.buildEvaluationBody(),
    );
    personal.assignment = this.buildAssignmentBody();
    await this.sendRequest(
      'coordinator',
      'POST',
      'evaluation-assignments',
      personal.assignment,
    );
    personal.observation = await this.sendRequest(
      'gme',
      'POST',
      'observations',
      this.buildObservationBody(),
    );
    personal.onDeviceObservation = await this.sendRequest(
      'gme',
      'POST',
      'observations',
      this.buildOnDeviceObservationBody(),
    );
    personal.passkey = (await addPasskey(users.gme)).body;
    personal.device = (
      await this.sendRequest('gme', 'GET', 'devices')
    ).items[0];
    this.inputs.attestation = await createAttestation(
      users.gme,
      new SoftwareAuthenticator(),
    );
  }

  private async createFormerFaculty(server) {
    const { personal, users, program } = this;
    users.formerFaculty = await server.createUser('faculty', { program });
    personal.waitingLog = await this.sendRequest(
      'gme',
      'POST',
      'procedure-logs',
      { ...this.buildLogBody(), observerId: users.formerFaculty.id },
    );
    await server.deactivateUser(users.formerFaculty);
  }
}

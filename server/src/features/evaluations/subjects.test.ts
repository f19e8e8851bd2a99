import { beforeEach, describe, expect, it } from 'vitest';
import { insertForm, listItems, postRequest } from '../../../test/evaluations';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
let student;
let faculty;

beforeEach(async () => {
  student = await server.createUser('ume', { fullName: 'Thanh Nguyễn' });
  faculty = await server.createUser('faculty');
});

describe('the subjects that faculty can pick', () => {
  it('are the trainees they have worked with, by name only', async () => {
    await server.createUser('ume');
    const form = await insertForm(server, 'ume');
    await postRequest(student, { form, evaluator: faculty, subject: student });

    expect(await listItems(faculty, 'evaluation-subjects?role=ume')).toEqual([
      { id: student.id, fullName: 'Thanh Nguyễn' },
    ]);
  });

  it('are searched within the program, ignoring accents', async () => {
    await server.createUser('ume', {
      fullName: 'Kim Nguyen',
      program: await server.createProgram(),
    });

    expect(
      await listItems(faculty, 'evaluation-subjects?role=ume&search=nguyen'),
    ).toMatchObject([{ id: student.id }]);
  });

  it('are limited to 10 search results', async () => {
    await Promise.all(
      Array.from({ length: 11 }, () => server.createUser('ume')),
    );

    expect(
      await listItems(faculty, 'evaluation-subjects?role=ume&search=test'),
    ).toHaveLength(10);
  });

  it.each(['ng', 'n%20g'])('are not searched for "%s"', async search => {
    const { status } = await faculty.api.get(
      `/api/evaluation-subjects?role=ume&search=${search}`,
    );

    expect(status).toBe(400);
  });
});

import { expect, it } from 'vitest';
import { MEDICINE_PROGRAM } from '../../../../dev/sampleData/programs';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();

it('lists only the locations of the own program', async () => {
  const program = await server.createProgram(MEDICINE_PROGRAM);
  const resident = await server.createUser('gme', { program });

  const { body } = await resident.api.get('/api/catalog');

  expect(body.locations.map(({ name }) => name)).toEqual([
    'Medicine Clinic',
    'Ward 7 West',
  ]);
});

it('lists faculty by name only, sorted without regard to case or accents', async () => {
  for (const fullName of ['Zoe Park', 'de Vries', 'Émile Roy']) {
    await server.createUser('faculty', { fullName });
  }
  const student = await server.createUser('ume');

  const { body } = await student.api.get('/api/catalog');

  expect(body.faculty).toEqual(
    ['de Vries', 'Émile Roy', 'Zoe Park'].map(fullName => ({
      id: expect.any(String),
      fullName,
    })),
  );
});

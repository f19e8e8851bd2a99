import type { Catalog, User } from '@wardtally/domain';
import { SAMPLE_PEOPLE } from '../sampleData/people';
import { createFakeProcedureCatalog } from './fakeProcedureCatalog';
import { createFakeEvaluationCatalog } from './fakeEvaluationCatalog';
import { createFakeObservationCatalog } from './fakeObservationCatalog';

export const FAKE_PASSCODE = '12345678';

export function createFakeId(sequence: number): string {
  return `00000000-0000-4000-8000-${String(sequence).padStart(12, '0')}`;
}

const department = {
  id: createFakeId(2),
  programId: createFakeId(1),
  name: 'General Surgery',
  retired: false,
  version: 1,
};

export const FAKE_USERS: User[] = SAMPLE_PEOPLE.map(
  ({ email, fullName, role }, index) => ({
    id: createFakeId(100 + index),
    email,
    fullName,
    role,
    programId: department.programId,
    programName: 'General Surgery',
    programTimeZone: 'America/New_York',
    homeDepartmentId: department.id,
    homeDepartmentName: department.name,
  }),
);

export function createFakeCatalog(): Catalog {
  const locations = ['Ward 4 East', 'Main OR'].map((name, index) => ({
    id: createFakeId(10 + index),
    name,
    departmentId: department.id,
    retired: false,
    version: 1,
  }));
  return {
    departments: [department],
    locations,
    faculty: FAKE_USERS.filter(user => user.role === 'faculty').map(
      ({ id, fullName }) => ({ id, fullName }),
    ),
    ...createFakeProcedureCatalog(locations),
    ...createFakeEvaluationCatalog(),
    ...createFakeObservationCatalog(),
  };
}

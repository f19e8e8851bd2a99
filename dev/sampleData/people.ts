import type { Role } from '@wardtally/domain';

interface SamplePerson {
  fullName: string;
  role: Role;
  /** Set for the logins that `npm run dev` prints. */
  description?: string;
}

/** Keyed by login. Logins that start with `other.` are in the second program. */
const people = {
  resident: {
    fullName: 'Maya Okafor',
    role: 'gme',
    description: 'resident with history, a schedule and a violation',
  },
  intern: {
    fullName: 'Daniel Reyes',
    role: 'gme',
    description: 'resident with no records',
  },
  student: {
    fullName: 'Priya Raman',
    role: 'ume',
    description: 'medical student',
  },
  faculty: {
    fullName: 'Helen Whitaker',
    role: 'faculty',
    description: 'faculty',
  },
  faculty2: {
    fullName: 'Marcus Adeyemi',
    role: 'faculty',
    description: 'faculty',
  },
  coordinator: {
    fullName: 'Joanne Castillo',
    role: 'coordinator',
    description: 'program coordinator',
  },
  'other.resident': {
    fullName: 'Owen Lindqvist',
    role: 'gme',
    description: 'resident in a second program',
  },
  'other.coordinator': {
    fullName: 'Ruth Feldman',
    role: 'coordinator',
    description: 'coordinator of the second program',
  },
  resident2: { fullName: 'Thanh Nguyễn', role: 'gme' },
  resident3: { fullName: 'Łukasz Kowalski', role: 'gme' },
  resident4: { fullName: 'Amira Haddad', role: 'gme' },
  resident5: { fullName: 'Connor O’Neill', role: 'gme' },
  student2: { fullName: 'Elena Petrova', role: 'ume' },
  faculty3: { fullName: 'Sofia Bianchi', role: 'faculty' },
} satisfies Record<string, SamplePerson>;

export type SampleLogin = keyof typeof people;

export const SAMPLE_PEOPLE = Object.entries<SamplePerson>(people).map(
  ([login, person]) => ({
    ...person,
    login: login as SampleLogin,
    email: `${login}@example.org`,
  }),
);

/** In the directory but in no program, so that a coordinator can add them. */
export const UNENROLLED_PEOPLE = [
  { email: 'new.resident@example.org', fullName: 'Imani Brooks' },
  { email: 'new.fellow@example.org', fullName: 'Tomás Herrera' },
  { email: 'new.student@example.org', fullName: 'Mei Tanaka' },
  { email: 'new.faculty@example.org', fullName: 'Samuel Abrams' },
];

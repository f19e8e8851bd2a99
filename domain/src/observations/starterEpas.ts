import { hasEpaCode, type EpaFields } from './epas';

export const DEFAULT_EPA_LEVELS = [
  'Watched or assisted only',
  'Needed direct supervision',
  'Needed indirect supervision',
  'Ready to do it unsupervised',
];

// In the order of the AAMC's Core Entrustable Professional Activities for
// Entering Residency. The numbers are the AAMC's; the wording is ours.
const CORE_EPA_TITLES = [
  'History and physical examination',
  'Ranking a differential diagnosis',
  'Choosing and reading common tests',
  'Writing orders and prescriptions',
  'Writing up an encounter',
  'Presenting a case',
  'Finding evidence for a clinical question',
  'Handing over a patient',
  'Working with the wider care team',
  'Responding to an acutely ill patient',
  'Taking informed consent',
  'Basic bedside procedures',
  'Spotting and reporting safety risks',
];

export const STARTER_EPAS: EpaFields[] = CORE_EPA_TITLES.map(
  (title, index) => ({
    code: `AAMC EPA ${index + 1}`,
    title,
    levels: DEFAULT_EPA_LEVELS,
  }),
);

export function listMissingStarterEpas(
  programEpas: readonly EpaFields[],
): EpaFields[] {
  return STARTER_EPAS.filter(({ code }) => !hasEpaCode(programEpas, code));
}

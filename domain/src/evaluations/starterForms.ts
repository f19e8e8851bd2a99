import {
  EVALUATION_SCALE_MAX,
  type EvaluationAudience,
  type EvaluationFormFields,
  type EvaluationQuestion,
} from './formSchemas';

export interface StarterEvaluationForm {
  name: string;
  audience: EvaluationAudience;
  questions: [kind: EvaluationQuestion['kind'], text: string][];
}

export const STARTER_EVALUATION_FORMS: readonly StarterEvaluationForm[] = [
  {
    name: 'End of rotation',
    audience: 'gme',
    questions: [
      ['scale', 'Reaches a sound diagnosis and plan'],
      ['scale', 'Performs procedures safely for their level'],
      ['scale', 'Communicates clearly with patients and the team'],
      ['scale', 'Follows through, and asks for help in time'],
      ['yesno', 'Ready for more responsibility?'],
      ['text', 'What should they keep doing?'],
      ['text', 'What should they work on next?'],
    ],
  },
  {
    name: 'Shift feedback',
    audience: 'gme',
    questions: [
      ['scale', 'Set the right priorities on this shift'],
      ['yesno', 'Did you discuss this feedback in person?'],
      ['text', 'One thing to try on the next shift'],
    ],
  },
  {
    name: 'Clerkship performance',
    audience: 'ume',
    questions: [
      ['scale', 'Takes a focused history and examination'],
      ['scale', 'Presents patients in a clear order'],
      ['scale', 'Prepares, and acts on feedback'],
      ['yesno', 'Did you watch this student with a patient?'],
      ['text', 'Strengths and next steps'],
    ],
  },
  {
    name: 'Clinical teaching',
    audience: 'faculty',
    questions: [
      ['scale', 'Explains the reasoning behind decisions'],
      ['scale', 'Gives feedback that I can act on'],
      ['scale', 'Treats trainees and staff with respect'],
      ['yesno', 'Could you reach them when you needed help?'],
      ['text', 'What helped you learn?'],
      ['text', 'What could they do differently?'],
    ],
  },
];

export function buildStarterFormFields(
  { name, audience, questions }: StarterEvaluationForm,
  createId: () => string,
): EvaluationFormFields {
  return {
    name,
    audience,
    questions: questions.map(([kind, text]) => ({
      id: createId(),
      text,
      kind,
      scaleMax: EVALUATION_SCALE_MAX.default,
    })),
  };
}

import type { EvaluationAnswer } from '@wardtally/domain';
import type { SampleLogin } from './people';

export interface SampleEvaluation {
  evaluator: SampleLogin;
  subject: SampleLogin;
  /** In question order. Omitted for an open evaluation. */
  answers?: EvaluationAnswer[];
}

export interface SampleBatch {
  formName: string;
  dueDayOffset: number;
  /** If true, each subject requested theirs; otherwise they were assigned. */
  onDemand?: boolean;
  evaluations: SampleEvaluation[];
}

export const SAMPLE_BATCHES: SampleBatch[] = [
  {
    formName: 'End of rotation',
    dueDayOffset: -3,
    evaluations: [
      {
        evaluator: 'faculty2',
        subject: 'resident',
        answers: [
          4,
          4,
          5,
          4,
          true,
          'Calm, clear handovers. The night team always knows who is sickest.',
          'Commit to a plan before you call. Your first instinct is usually right.',
        ],
      },
      {
        evaluator: 'faculty',
        subject: 'resident2',
        answers: [4, 3, 4, 5, true, 'Thorough notes.', 'Port placement.'],
      },
      { evaluator: 'faculty', subject: 'resident3' },
      { evaluator: 'faculty3', subject: 'resident4' },
    ],
  },
  {
    formName: 'Shift feedback',
    dueDayOffset: 12,
    onDemand: true,
    evaluations: [
      { evaluator: 'faculty', subject: 'resident' },
      {
        evaluator: 'faculty3',
        subject: 'resident',
        answers: [
          4,
          true,
          'Delegate the discharges earlier on a busy morning.',
        ],
      },
    ],
  },
  {
    formName: 'Clerkship performance',
    dueDayOffset: 4,
    evaluations: [
      {
        evaluator: 'faculty2',
        subject: 'student',
        answers: [
          4,
          3,
          5,
          true,
          'Patients trust her. Next, lead with the assessment.',
        ],
      },
      { evaluator: 'faculty', subject: 'student2' },
    ],
  },
  {
    formName: 'Clinical teaching',
    dueDayOffset: 6,
    evaluations: [
      {
        evaluator: 'resident2',
        subject: 'faculty',
        answers: [
          5,
          4,
          5,
          true,
          'Talks through each step before we scrub.',
          'Start rounds on time.',
        ],
      },
      {
        evaluator: 'resident4',
        subject: 'faculty',
        answers: [4, 3, 5, true, 'Lets me make the plan first.'],
      },
      {
        evaluator: 'student2',
        subject: 'faculty',
        answers: [
          5,
          4,
          4,
          false,
          'Short teaching after clinic.',
          'More feedback mid-rotation.',
        ],
      },
      {
        evaluator: 'resident3',
        subject: 'faculty2',
        answers: [4, 4, 5, true, 'Always explains why.'],
      },
      { evaluator: 'resident5', subject: 'faculty2', answers: [3, 4, 4, true] },
      {
        evaluator: 'resident',
        subject: 'faculty3',
        answers: [5, 5, 5, true, 'Debriefs after every trauma.'],
      },
      { evaluator: 'resident', subject: 'faculty' },
      { evaluator: 'resident', subject: 'faculty2' },
      { evaluator: 'student', subject: 'faculty2' },
    ],
  },
];

import { EVALUATION_ROLES } from '@wardtally/domain';
import type { ScreenDefinition } from '../../types/screenDefinition';
import { tileColors } from '../theme';

export const EVALUATION_SCREENS: ScreenDefinition[] = [
  {
    name: 'Evaluations',
    roles: EVALUATION_ROLES,
    getComponent: () =>
      require('../../screens/evaluations/EvaluationsScreen').default,
    link: {
      label: 'Evaluations',
      icon: 'clipboard-text-outline',
      group: 'work',
      tileColor: tileColors.violet,
    },
  },
  {
    name: 'CompleteEvaluation',
    roles: EVALUATION_ROLES,
    getComponent: () =>
      require('../../screens/evaluations/CompleteEvaluationScreen').default,
  },
  {
    name: 'RequestEvaluation',
    roles: EVALUATION_ROLES,
    getComponent: () =>
      require('../../screens/evaluations/RequestEvaluationScreen').default,
  },
  {
    name: 'EvaluationAnswers',
    roles: [...EVALUATION_ROLES, 'coordinator'],
    getComponent: () =>
      require('../../screens/evaluations/EvaluationAnswersScreen').default,
  },
  {
    name: 'EvaluationRelease',
    roles: ['faculty', 'coordinator'],
    getComponent: () =>
      require('../../screens/evaluations/EvaluationReleaseScreen').default,
  },
  {
    name: 'OutstandingEvaluations',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/evaluations/OutstandingEvaluationsScreen').default,
    link: {
      label: 'Outstanding evaluations',
      icon: 'clipboard-clock-outline',
      group: 'program',
    },
  },
  {
    name: 'AssignEvaluations',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/evaluations/AssignEvaluationsScreen').default,
  },
  {
    name: 'EvaluationResults',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/evaluations/EvaluationResultsScreen').default,
    link: {
      label: 'Evaluation results',
      icon: 'clipboard-check-outline',
      group: 'program',
    },
  },
  {
    name: 'EvaluationForms',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/evaluations/EvaluationFormsScreen').default,
    link: {
      label: 'Evaluation forms',
      icon: 'clipboard-edit-outline',
      group: 'setup',
    },
  },
  {
    name: 'EvaluationFormEditor',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/evaluations/EvaluationFormEditorScreen').default,
  },
];

import type { EmptyStateProps } from '../../components/EmptyState';

export const NO_EPAS_STATE: EmptyStateProps = {
  icon: 'eye-off-outline',
  title: 'No activities to observe',
  message: 'Ask your program coordinator to set up the observed activities.',
};

export const MISSING_OBSERVATION_STATE: EmptyStateProps = {
  icon: 'eye-off-outline',
  title: 'Observation not found',
  message: 'Go back and open it from the list again.',
};

import type {
  ScreenDefinition,
  ScreenLink,
} from '../../types/screenDefinition';
import { tileColors } from '../theme';

const OBSERVATIONS_LINK: ScreenLink = {
  label: 'Observations',
  icon: 'eye-outline',
  group: 'work',
  tileColor: tileColors.pink,
};

export const OBSERVATION_SCREENS: ScreenDefinition[] = [
  {
    name: 'Observations',
    roles: ['gme'],
    getComponent: () =>
      require('../../screens/observations/TraineeObservationsScreen').default,
    link: OBSERVATIONS_LINK,
  },
  {
    name: 'Observations',
    roles: ['faculty'],
    getComponent: () =>
      require('../../screens/observations/SupervisorObservationsScreen')
        .default,
    link: OBSERVATIONS_LINK,
  },
  {
    name: 'NewObservation',
    roles: ['gme'],
    getComponent: () =>
      require('../../screens/observations/NewObservationScreen').default,
  },
  {
    name: 'ObservationDetail',
    roles: ['gme', 'faculty'],
    getComponent: () =>
      require('../../screens/observations/ObservationDetailScreen').default,
  },
  {
    name: 'RateObservation',
    roles: ['faculty'],
    getComponent: () =>
      require('../../screens/observations/RateObservationScreen').default,
  },
  {
    name: 'Epas',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/observations/EpasScreen').default,
    link: {
      label: 'Observed activities',
      icon: 'eye-settings-outline',
      group: 'setup',
    },
  },
  {
    name: 'EpaEditor',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/observations/EpaEditorScreen').default,
  },
];

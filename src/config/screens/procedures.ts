import type { ScreenDefinition } from '../../types/screenDefinition';
import { tileColors } from '../theme';

export const PROCEDURE_SCREENS: ScreenDefinition[] = [
  {
    name: 'Privileges',
    roles: ['gme'],
    getComponent: () =>
      require('../../screens/procedures/PrivilegesScreen').default,
    link: {
      label: 'Privileges',
      icon: 'shield-check-outline',
      group: 'work',
      tileColor: tileColors.green,
    },
  },
  {
    name: 'PrivilegeLogs',
    roles: ['gme'],
    getComponent: () =>
      require('../../screens/procedures/PrivilegeLogsScreen').default,
  },
  {
    name: 'Procedures',
    roles: ['gme'],
    getComponent: () =>
      require('../../screens/procedures/ProceduresScreen').default,
    link: {
      label: 'Procedures',
      icon: 'needle',
      group: 'work',
      tileColor: tileColors.blue,
    },
  },
  {
    name: 'ProcedureLogger',
    roles: ['gme'],
    getComponent: () =>
      require('../../screens/procedures/ProcedureLoggerScreen').default,
  },
  {
    name: 'ProcedureLog',
    roles: ['gme'],
    getComponent: () =>
      require('../../screens/procedures/ProcedureLogScreen').default,
  },
];

export const CONFIRMATION_SCREENS: ScreenDefinition[] = [
  {
    name: 'ToConfirm',
    roles: ['faculty'],
    getComponent: () =>
      require('../../screens/procedures/ToConfirmScreen').default,
    link: {
      label: 'To Confirm',
      icon: 'check-decagram-outline',
      group: 'work',
      tileColor: tileColors.green,
    },
  },
];

export const TARGET_SCREENS: ScreenDefinition[] = [
  {
    name: 'Targets',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/procedures/TargetsScreen').default,
    link: {
      label: 'Targets',
      icon: 'target',
      group: 'program',
      tileColor: tileColors.green,
    },
  },
  {
    name: 'TargetEditor',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/procedures/TargetEditorScreen').default,
  },
  {
    name: 'LogFields',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/procedures/LogFieldsScreen').default,
    link: { label: 'Log fields', icon: 'form-select', group: 'setup' },
  },
];

import type { ScreenDefinition } from '../../types/screenDefinition';

export const SETUP_SCREENS: ScreenDefinition[] = [
  {
    name: 'People',
    roles: ['coordinator'],
    getComponent: () => require('../../screens/setup/PeopleScreen').default,
    link: { label: 'People', icon: 'account-group-outline', group: 'setup' },
  },
  {
    name: 'AddPeople',
    roles: ['coordinator'],
    getComponent: () => require('../../screens/setup/AddPeopleScreen').default,
  },
  {
    name: 'MemberEditor',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/setup/MemberEditorScreen').default,
  },
  {
    name: 'WaitingWork',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/setup/WaitingWorkScreen').default,
  },
  {
    name: 'Departments',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/setup/DepartmentsScreen').default,
    link: { label: 'Departments', icon: 'hospital-building', group: 'setup' },
  },
  {
    name: 'DepartmentEditor',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/setup/DepartmentEditorScreen').default,
  },
  {
    name: 'Locations',
    roles: ['coordinator'],
    getComponent: () => require('../../screens/setup/LocationsScreen').default,
    link: { label: 'Locations', icon: 'map-marker-outline', group: 'setup' },
  },
  {
    name: 'LocationEditor',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/setup/LocationEditorScreen').default,
  },
  {
    name: 'ProcedureList',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/setup/ProcedureListScreen').default,
    link: { label: 'Procedures', icon: 'needle', group: 'setup' },
  },
  {
    name: 'ProcedureEditor',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/setup/ProcedureEditorScreen').default,
  },
];

import type { ProgramSpec } from '../database/records';

export const SURGERY_PROGRAM: ProgramSpec = {
  name: 'General Surgery',
  timeZone: 'America/New_York',
  departments: {
    'General Surgery': ['Ward 4 East', 'Main OR', 'Surgery Clinic'],
    'Critical Care': ['Surgical ICU'],
    'Emergency Medicine': ['Trauma Bay', 'Emergency Department'],
  },
};

export const MEDICINE_PROGRAM: ProgramSpec = {
  name: 'Internal Medicine',
  timeZone: 'America/New_York',
  departments: {
    'Internal Medicine': ['Ward 7 West', 'Medicine Clinic'],
  },
};

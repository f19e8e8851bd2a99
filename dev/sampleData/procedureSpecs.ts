import type { ProcedureSpec } from '../database/procedureRecords';

export const SURGERY_PROCEDURES: ProcedureSpec[] = [
  {
    name: 'Arterial line',
    locations: ['Main OR', 'Surgical ICU', 'Trauma Bay'],
    target: 5,
    supervision: 'oversight',
  },
  {
    name: 'Central venous line',
    locations: ['Main OR', 'Surgical ICU', 'Ward 4 East', 'Trauma Bay'],
    target: 10,
  },
  {
    name: 'Chest tube',
    locations: ['Ward 4 East', 'Trauma Bay', 'Main OR', 'Surgical ICU'],
    target: 5,
  },
  {
    name: 'Paracentesis',
    locations: ['Ward 4 East', 'Surgical ICU'],
    target: 5,
    supervision: 'indirect_immediate',
  },
  {
    name: 'Laceration repair',
    locations: ['Surgery Clinic', 'Emergency Department', 'Trauma Bay'],
    target: 0,
    supervision: 'indirect_available',
  },
  {
    name: 'Incision and drainage of abscess',
    locations: ['Surgery Clinic', 'Emergency Department', 'Main OR'],
    target: 3,
    supervision: 'indirect_available',
  },
  { name: 'Laparoscopic appendectomy', locations: ['Main OR'], target: 20 },
  { name: 'Laparoscopic cholecystectomy', locations: ['Main OR'], target: 25 },
  {
    name: 'Endotracheal intubation',
    locations: ['Main OR', 'Surgical ICU', 'Trauma Bay'],
    target: 10,
  },
  { name: 'Inguinal hernia repair', locations: ['Main OR'], target: 15 },
];

export const MEDICINE_PROCEDURES: ProcedureSpec[] = [
  { name: 'Lumbar puncture', locations: ['Ward 7 West'], target: 5 },
  {
    name: 'Knee arthrocentesis',
    locations: ['Medicine Clinic', 'Ward 7 West'],
    target: 3,
    supervision: 'indirect_immediate',
  },
];

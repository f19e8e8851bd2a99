import type { LogFieldSet } from '@wardtally/domain';

export const SAMPLE_LOG_FIELD_SET: LogFieldSet = {
  version: 1,
  fields: [
    {
      key: 'role',
      label: 'Role',
      type: 'select',
      required: true,
      options: ['Performed', 'Assisted'],
    },
    {
      key: 'attempts',
      label: 'Attempts',
      type: 'number',
      required: true,
      options: [],
    },
    {
      key: 'complications',
      label: 'Complications',
      type: 'text',
      required: false,
      options: [],
    },
    {
      key: 'followUpDate',
      label: 'Follow-up date',
      type: 'date',
      required: false,
      options: [],
    },
  ],
};

import { ROLES, type Role } from '@wardtally/domain';
import type { ReactElement } from 'react';
import {
  useController,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { ROLE_LABELS } from '../../types/roles';
import { ROLE_DETAILS } from '../../types/setup';
import SelectField from '../SelectField';

const ROLE_OPTIONS = ROLES.map(role => ({
  value: role,
  label: ROLE_LABELS[role],
  description: ROLE_DETAILS[role].description,
}));

export default function RoleField<Values extends FieldValues>(
  controllerProps: UseControllerProps<Values>,
): ReactElement {
  const { field } = useController(controllerProps);
  const role: Role = field.value;
  return (
    <SelectField
      label="Role"
      hint={ROLE_DETAILS[role].description}
      options={ROLE_OPTIONS}
      value={role}
      onChange={field.onChange}
    />
  );
}

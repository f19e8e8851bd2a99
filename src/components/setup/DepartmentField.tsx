import type { Catalog } from '@wardtally/domain';
import type { ReactElement } from 'react';
import {
  useController,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { listDepartmentOptions } from '../../services/setup/setupOptions';
import SelectField from '../SelectField';

interface DepartmentFieldProps<
  Values extends FieldValues,
> extends UseControllerProps<Values> {
  catalog: Catalog;
  label: string;
  hint?: string;
}

export default function DepartmentField<Values extends FieldValues>({
  catalog,
  label,
  hint,
  ...controllerProps
}: DepartmentFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController(controllerProps);
  return (
    <SelectField
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      options={listDepartmentOptions(catalog, field.value)}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

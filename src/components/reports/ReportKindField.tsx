import type { ReportKind } from '@wardtally/domain';
import type { ReactElement } from 'react';
import { REPORT_KIND_DISPLAY } from '../../types/reports';
import SelectField from '../SelectField';

interface ReportKindFieldProps {
  kinds: readonly ReportKind[];
  value: ReportKind;
  onChange(kind: ReportKind): void;
}

export default function ReportKindField({
  kinds,
  value,
  onChange,
}: ReportKindFieldProps): ReactElement {
  return (
    <SelectField
      label="Report"
      hint={REPORT_KIND_DISPLAY[value].description}
      options={kinds.map(kind => ({
        value: kind,
        ...REPORT_KIND_DISPLAY[kind],
      }))}
      value={value}
      onChange={onChange}
    />
  );
}

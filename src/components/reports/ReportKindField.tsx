import type { ReportKind } from '@wardtally/domain';
import type { ReactElement } from 'react';
import { REPORT_KIND_DISPLAY } from '../../types/reports';
import Card from '../Card';
import ListRow from '../ListRow';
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
  const { label, description } = REPORT_KIND_DISPLAY[value];
  if (kinds.length === 1) {
    return (
      <Card>
        <ListRow
          icon="file-document-outline"
          title={label}
          subtitle={description}
        />
      </Card>
    );
  }
  return (
    <SelectField
      label="Report"
      hint={description}
      options={kinds.map(kind => ({
        value: kind,
        ...REPORT_KIND_DISPLAY[kind],
      }))}
      value={value}
      onChange={onChange}
    />
  );
}

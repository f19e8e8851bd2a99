import type { FileFormat, ReportSheetFormat } from '@wardtally/domain';
import type { ReactElement } from 'react';
import Button from '../Button';
import ButtonRow from '../ButtonRow';

interface SheetButtonsProps {
  pendingFormat: FileFormat | undefined;
  isDisabled: boolean;
  onPress(format: ReportSheetFormat): void;
}

export default function SheetButtons({
  pendingFormat,
  isDisabled,
  onPress,
}: SheetButtonsProps): ReactElement {
  return (
    <ButtonRow>
      <Button
        label="Export CSV"
        variant="secondary"
        isDisabled={isDisabled}
        isLoading={pendingFormat === 'csv'}
        onPress={() => onPress('csv')}
      />
      <Button
        label="Export Excel"
        isDisabled={isDisabled}
        isLoading={pendingFormat === 'xlsx'}
        onPress={() => onPress('xlsx')}
      />
    </ButtonRow>
  );
}

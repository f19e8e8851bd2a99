import type { ReportSheetFormat } from '@wardtally/domain';
import type { ReactElement } from 'react';
import Button from '../Button';
import ButtonRow from '../ButtonRow';

interface SheetButtonsProps {
  isDisabled: boolean;
  onPress(format: ReportSheetFormat): void;
}

export default function SheetButtons({
  isDisabled,
  onPress,
}: SheetButtonsProps): ReactElement {
  return (
    <ButtonRow>
      <Button
        label="Export CSV"
        variant="secondary"
        isDisabled={isDisabled}

        onPress={() => onPress('csv')}
      />
      <Button
        label="Export Excel"
        isDisabled={isDisabled}

        onPress={() => onPress('xlsx')}
      />
    </ButtonRow>
  );
}

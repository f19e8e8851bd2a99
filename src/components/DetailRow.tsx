import type { ReactElement } from 'react';
import AppText from './AppText';
import Row from './Row';

interface DetailRowProps {
  label: string;
  value: string;
}

export default function DetailRow({
  label,
  value,
}: DetailRowProps): ReactElement {
  return (
    <Row isSpread isWrapping>
      <AppText>{label}</AppText>
      <AppText variant="rowTitle">{value}</AppText>
    </Row>
  );
}

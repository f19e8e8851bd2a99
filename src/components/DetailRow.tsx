import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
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
    <Row isSpread isWrapping style={styles.row}>
      <AppText>{label}</AppText>
      <AppText variant="rowTitle">{value}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  // A wrapped value stays closer to its own label than to the next one.
  row: { rowGap: 0 },
});

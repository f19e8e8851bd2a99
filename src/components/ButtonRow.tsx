import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Row from './Row';

/** Lays buttons side by side, and wraps them when their labels do not fit. */
export default function ButtonRow({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <Row isWrapping>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: '36%', maxWidth: '100%' },
});

import type { AssignedShift, Catalog } from '@wardtally/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';
import {
  formatShiftDetails,
  formatShiftTimes,
} from '../../services/schedules/shiftFields';
import Icon from '../Icon';
import ListRow from '../ListRow';
import Touchable from '../Touchable';

interface CorrectableShiftRowProps {
  shift: AssignedShift;
  catalog: Catalog | undefined;
  /** Shown so that the shift can also be corrected in its file. */
  fileRow?: number;
  onPress(): void;
}

export default function CorrectableShiftRow({
  shift,
  catalog,
  fileRow,
  onPress,
}: CorrectableShiftRowProps): ReactElement {
  const times = formatShiftTimes(shift);
  const details = formatShiftDetails(shift, catalog);
  const subtitle = fileRow ? `Row ${fileRow} · ${details}` : details;
  return (
    <Touchable
      aria-label={`Correct ${times} ${subtitle}`}
      onPress={onPress}
      style={styles.row}
    >
      <ListRow title={times} subtitle={subtitle}>
        <Icon name="pencil-outline" size={20} />
      </ListRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    padding: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.inset,
  },
});

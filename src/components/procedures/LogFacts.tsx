import type { Catalog, ProcedureLog } from '@wardtally/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';
import { getLocationName } from '../../services/catalog';
import { formatInstant } from '../../services/format';
import { listLogAnswers } from '../../services/procedures/logDescriptions';
import Column from '../Column';
import DetailRow from '../DetailRow';

interface LogFactsProps {
  log: ProcedureLog;
  catalog: Catalog | undefined;
}

/** When and where a procedure was performed, and the answers to its fields. */
function LogFacts({ log, catalog }: LogFactsProps): ReactElement {
  return (
    <Column gap="xs" style={styles.facts}>
      <DetailRow label="When" value={formatInstant(log.performedAt)} />
      <DetailRow
        label="Where"
        value={getLocationName(catalog, log.locationId)}
      />
      {listLogAnswers(log).map(answer => (
        <DetailRow key={answer.label} {...answer} />
      ))}
    </Column>
  );
}

export default memo(LogFacts);

const styles = StyleSheet.create({
  facts: {
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.inset,
  },
});

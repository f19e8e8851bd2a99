import type { Caution, ReviewViolation } from '@wardtally/domain';
import { memo, type ReactElement } from 'react';
import Column from '../Column';
import CautionCard from '../hours/CautionCard';
import ViolationCard from '../hours/ViolationCard';
import Notice from '../Notice';

function FindingRow({
  finding,
}: {
  finding: ReviewViolation | Caution;
}): ReactElement {
  if (!('explanation' in finding)) {
    return <CautionCard caution={finding} />;
  }
  return (
    <Column gap="xs">
      <ViolationCard violation={finding} />
      {finding.explanation !== null && (
        <Notice
          tone="brand"
          icon="comment-text-outline"
          message={`The trainee explains: ${finding.explanation}`}
        />
      )}
    </Column>
  );
}

export default memo(FindingRow);

import type { EnrolmentResult } from '@wardtally/domain';
import { memo, type ReactElement } from 'react';
import { ENROLMENT_OUTCOME_DISPLAYS } from '../../types/setup';
import AppText from '../AppText';
import Card from '../Card';
import ListRow from '../ListRow';
import StatusPill from '../StatusPill';

function EnrolmentResultCard({
  result: { email, outcome, member },
}: {
  result: EnrolmentResult;
}): ReactElement {
  const { advice, ...status } = ENROLMENT_OUTCOME_DISPLAYS[outcome];
  return (
    <Card testID="enrolment-result">
      <ListRow title={member?.fullName ?? email}>
        <StatusPill {...status} />
      </ListRow>
      <AppText variant="caption">{advice ?? email}</AppText>
    </Card>
  );
}

export default memo(EnrolmentResultCard);

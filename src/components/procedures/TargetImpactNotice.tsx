import { formatCount, type TargetImpact } from '@wardtally/domain';
import type { ReactElement } from 'react';
import type { LoadState } from '../../types/loadState';
import ErrorNotice from '../ErrorNotice';
import Notice from '../Notice';
import RetryButton from '../RetryButton';

interface TargetImpactNoticeProps {
  impact: TargetImpact | undefined;
  loadState: LoadState;
}

function describeImpact({ losingCount, gainingCount }: TargetImpact): string {
  const subject =
    losingCount > 0 ? formatCount(losingCount, 'trainee') : 'No trainee';
  const losses = `${subject} would lose “Achieved”.`;
  return gainingCount > 0
    ? `${losses} ${formatCount(gainingCount, 'trainee')} would gain it.`
    : losses;
}

export default function TargetImpactNotice({
  impact,
  loadState,
}: TargetImpactNoticeProps): ReactElement {
  if (impact) {
    return (
      <Notice
        tone={impact.losingCount > 0 ? 'pending' : 'done'}
        message={describeImpact(impact)}
      />
    );
  }
  if (loadState.error) {
    return (
      <ErrorNotice error={loadState.error}>
        <RetryButton onRetry={loadState.reload} />
      </ErrorNotice>
    );
  }
  return <Notice tone="neutral" message="Checking who this affects…" />;
}

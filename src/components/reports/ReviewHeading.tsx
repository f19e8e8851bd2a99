import type { TraineeReview } from '@wardtally/domain';
import type { ReactElement } from 'react';
import { formatDateRange } from '../../services/format';
import AppText from '../AppText';
import Column from '../Column';

interface ReviewHeadingProps {
  review: TraineeReview;
  /** Defaults to the review's date range. */
  caption?: string;
}

export default function ReviewHeading({
  review: { trainee, range },
  caption = formatDateRange(range.from, range.to),
}: ReviewHeadingProps): ReactElement {
  return (
    <Column>
      <AppText variant="figure" role="heading">
        {trainee.fullName}
      </AppText>
      <AppText variant="caption">{caption}</AppText>
    </Column>
  );
}

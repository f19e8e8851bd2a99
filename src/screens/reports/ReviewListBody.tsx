import type { TraineeReview } from '@wardtally/domain';
import type { ReactElement } from 'react';
import type { EmptyStateProps } from '../../components/EmptyState';
import ListBody from '../../components/ListBody';
import ReviewHeading from '../../components/reports/ReviewHeading';
import { useTraineeReview } from '../../hooks/reports/useTraineeReview';
import type { ReviewParams } from '../../types/reports';

interface ReviewListBodyProps<Item> {
  params: ReviewParams;
  /** Replaces the date range below the trainee's name. */
  caption?: string;
  selectItems(review: TraineeReview): Item[];
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  emptyState: EmptyStateProps;
}

/** Lists one section of a trainee's review. */
export default function ReviewListBody<Item>({
  params,
  caption,
  selectItems,
  ...listProps
}: ReviewListBodyProps<Item>): ReactElement {
  const { data: review, ...loadState } = useTraineeReview(params);
  return (
    <ListBody
      {...listProps}
      loadState={loadState}
      items={review ? selectItems(review) : []}
      header={review && <ReviewHeading review={review} caption={caption} />}
    />
  );
}

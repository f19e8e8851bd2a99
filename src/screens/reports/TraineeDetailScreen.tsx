import { DEFAULT_REPORT_DAYS, getTrailingRange } from '@wardtally/domain';
import { useState, type ReactElement } from 'react';
import ChipGroup from '../../components/ChipGroup';
import ErrorNotice from '../../components/ErrorNotice';
import LoadFallback from '../../components/LoadFallback';
import ProgressOverlay from '../../components/ProgressOverlay';
import PacketButton from '../../components/reports/PacketButton';
import ReviewHeading from '../../components/reports/ReviewHeading';
import ReviewHoursSummary from '../../components/reports/ReviewHoursSummary';
import ReviewSectionCard from '../../components/reports/ReviewSectionCard';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenToolbar from '../../components/ScreenToolbar';
import ScrollBody from '../../components/ScrollBody';
import { useReportDownload } from '../../hooks/reports/useReportDownload';
import { useTraineeReview } from '../../hooks/reports/useTraineeReview';
import { useOpenRoute, useRouteParams } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useToday';
import { REPORT_PERIOD_OPTIONS } from '../../services/reports/reportPeriods';
import { listReviewSections } from '../../services/reports/reviewSections';

export default function TraineeDetailScreen(): ReactElement {
  const { traineeId } = useRouteParams<'TraineeDetail'>();
  const openRoute = useOpenRoute();
  const [dayCount, setDayCount] = useState(DEFAULT_REPORT_DAYS);
  const params = { traineeId, range: getTrailingRange(useToday(), dayCount) };
  const { data: review, ...loadState } = useTraineeReview(params);
  const download = useReportDownload();

  return (
    <Screen title="Trainee">
      <ScreenToolbar>
        <ChipGroup
          label="Period"
          options={REPORT_PERIOD_OPTIONS}
          value={dayCount}
          onChange={setDayCount}
        />
      </ScreenToolbar>
      {review ? (
        <>
          <ScrollBody loadState={loadState}>
            <ReviewHeading review={review} />
            {review.trainee.hasResidentRecords && (
              <ReviewHoursSummary hours={review.hours} />
            )}
            {listReviewSections(review).map(section => (
              <ReviewSectionCard
                key={section.name}
                section={section}
                onPress={() => openRoute({ name: section.name, params })}
              />
            ))}
          </ScrollBody>
          <ScreenFooter>
            <ErrorNotice error={download.error} />
            <PacketButton
              onPress={() =>
                download.run(reports =>
                  reports.downloadPacket(review.trainee, review.range),
                )
              }
            />
          </ScreenFooter>
        </>
      ) : (
        <LoadFallback loadState={loadState} />
      )}
      <ProgressOverlay {...download.progressProps} />
    </Screen>
  );
}

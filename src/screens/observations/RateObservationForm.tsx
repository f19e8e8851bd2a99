import type { Observation } from '@wardtally/domain';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import Card from '../../components/Card';
import DiscardDialog from '../../components/DiscardDialog';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import RatingFields from '../../components/observations/RatingFields';
import RatingFooter from '../../components/observations/RatingFooter';
import ScrollBody from '../../components/ScrollBody';
import { useRatingForm } from '../../hooks/observations/useRatingForm';
import { formatInstant } from '../../services/format';

export default function RateObservationForm({
  observation,
}: {
  observation: Observation;
}): ReactElement {
  const { form, submit, discardGuard } = useRatingForm(observation);
  return (
    <FormProvider {...form}>
      <ScrollBody>
        <Card>
          <ListRow
            icon="eye-outline"
            title={observation.epaTitle}
            subtitle={`${observation.traineeName} · ${formatInstant(observation.observedAt)}`}
          />
        </Card>
        <RatingFields levels={observation.levels} />
        <Notice
          tone="brand"
          message="By submitting, you confirm that you observed this. The rating is final."
        />
      </ScrollBody>
      <RatingFooter submit={submit} />
      <DiscardDialog {...discardGuard.dialogProps} />
    </FormProvider>
  );
}

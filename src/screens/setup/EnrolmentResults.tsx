import { formatCount, type EnrolmentResult } from '@wardtally/domain';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import ListBody from '../../components/ListBody';
import Notice from '../../components/Notice';
import ScreenFooter from '../../components/ScreenFooter';
import EnrolmentResultCard from '../../components/setup/EnrolmentResultCard';
import type { LoadState } from '../../types/loadState';

const LOADED_STATE: LoadState = {
  hasData: true,
  error: null,
  reload: () => Promise.resolve(),
};

interface EnrolmentResultsProps {
  results: readonly EnrolmentResult[];
  onEdit(): void;
  onDone(): void;
}

export default function EnrolmentResults({
  results,
  onEdit,
  onDone,
}: EnrolmentResultsProps): ReactElement {
  const addedCount = results.filter(
    ({ outcome }) => outcome === 'added' || outcome === 'reactivated',
  ).length;
  const failedCount = results.filter(({ member }) => !member).length;
  return (
    <>
      <ListBody
        loadState={LOADED_STATE}
        items={results}
        getKey={result => result.email}
        renderItem={result => <EnrolmentResultCard result={result} />}
        header={
          <>
            {addedCount > 0 && (
              <Notice
                tone="done"
                message={`${formatCount(addedCount, 'person', 'people')} can now sign in with their email address. Wardtally sends no invitation, so let them know.`}
              />
            )}
            {failedCount > 0 && (
              <Notice
                tone="problem"
                message={`${failedCount} could not be added.`}
              />
            )}
          </>
        }
      />
      <ScreenFooter>
        <ButtonRow>
          <Button
            label={failedCount > 0 ? 'Correct the list' : 'Add more'}
            variant="secondary"
            onPress={onEdit}
          />
          <Button label="Done" onPress={onDone} />
        </ButtonRow>
      </ScreenFooter>
    </>
  );
}

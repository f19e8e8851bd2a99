import type { ReactElement } from 'react';
import type { AsyncAction } from '../../hooks/useAsyncAction';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';

interface SaveErrorNoticeProps {
  write: Pick<AsyncAction, 'error' | 'clearError'>;
  /** Set if the record has a newer version than the form. */
  onLoadLatest?(): void;
}

export default function SaveErrorNotice({
  write,
  onLoadLatest,
}: SaveErrorNoticeProps): ReactElement {
  return (
    <ErrorNotice error={write.error}>
      {onLoadLatest && (
        <Button
          label="Replace my edits with the latest version"
          variant="secondary"
          isCompact
          onPress={() => {
            onLoadLatest();
            write.clearError();
          }}
        />
      )}
    </ErrorNotice>
  );
}

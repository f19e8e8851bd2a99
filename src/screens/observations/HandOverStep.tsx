import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import Card from '../../components/Card';
import DiscardDialog from '../../components/DiscardDialog';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import AttestationFields from '../../components/observations/AttestationFields';
import RatingFields from '../../components/observations/RatingFields';
import RatingFooter from '../../components/observations/RatingFooter';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import {
  useHandOver,
  type HandOverOptions,
} from '../../hooks/observations/useHandOver';
import { useSession } from '../../hooks/useSession';

/** What the supervisor sees on the trainee's phone. It leads to no other record. */
export default function HandOverStep(options: HandOverOptions): ReactElement {
  const { user } = useSession();
  const { form, submit, requestCancel, discardDialogProps } =
    useHandOver(options);
  const { epa } = options.draft;
  return (
    <Screen
      title="Supervisor’s rating"
      hasMenu={false}
      leftButton={
        <IconButton icon="close" label="Cancel" onPress={requestCancel} />
      }
    >
      <FormProvider {...form}>
        <ScrollBody>
          <Card>
            <ListRow
              icon="eye-outline"
              title={epa.title}
              subtitle={`${user.fullName} · ${epa.code}`}
            />
          </Card>
          <RatingFields levels={epa.levels} />
          <AttestationFields />
        </ScrollBody>
        <RatingFooter submit={submit} />
      </FormProvider>
      <DiscardDialog {...discardDialogProps} />
    </Screen>
  );
}

import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import DiscardDialog from '../../components/DiscardDialog';
import InvalidFormNotice from '../../components/InvalidFormNotice';
import LoadFallback from '../../components/LoadFallback';
import ShiftFormFields from '../../components/schedules/ShiftFormFields';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollBody from '../../components/ScrollBody';
import type { ShiftForm } from '../../hooks/schedules/useShiftForm';
import { useCatalog } from '../../hooks/useCatalog';
import { useSession } from '../../hooks/useSession';
import { listLocationOptions } from '../../services/catalog';
import MissingSetupNotice from '../setup/MissingSetupNotice';

interface ShiftFormBodyProps extends PropsWithChildren {
  form: ShiftForm;
  header: ReactNode;
  footer: ReactNode;
}

/** `header` goes above the shift's fields, and `children` below them. */
export default function ShiftFormBody({
  form,
  header,
  footer,
  children,
}: ShiftFormBodyProps): ReactElement {
  const { user } = useSession();
  const catalog = useCatalog();
  if (!catalog.data) {
    return <LoadFallback loadState={catalog} />;
  }
  return (
    <>
      <ScrollBody>
        {listLocationOptions(catalog.data).length === 0 && (
          <MissingSetupNotice step="locations" />
        )}
        {header}
        <ShiftFormFields
          form={form}
          catalog={catalog.data}
          timeZone={user.programTimeZone}
        />
        {children}
      </ScrollBody>
      <ScreenFooter>
        {form.isSubmitBlocked && <InvalidFormNotice />}
        {footer}
      </ScreenFooter>
      <DiscardDialog {...form.discardGuard.dialogProps} />
    </>
  );
}

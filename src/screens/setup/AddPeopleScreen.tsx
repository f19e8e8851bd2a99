import { formatCount, type Catalog } from '@wardtally/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import DiscardDialog from '../../components/DiscardDialog';
import ErrorNotice from '../../components/ErrorNotice';
import FormErrorsNotice from '../../components/FormErrorsNotice';
import FormTextField from '../../components/FormTextField';
import LoadFallback from '../../components/LoadFallback';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollBody from '../../components/ScrollBody';
import DepartmentField from '../../components/setup/DepartmentField';
import RoleField from '../../components/setup/RoleField';
import { useEnrolment } from '../../hooks/setup/useEnrolment';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { useCatalog } from '../../hooks/useCatalog';
import EnrolmentResults from './EnrolmentResults';

function AddPeopleForm({ catalog }: { catalog: Catalog }): ReactElement {
  const { role = 'gme' } = useRouteParams<'AddPeople'>();
  const enrolment = useEnrolment(catalog, role);
  const { control, emailCount, results } = enrolment;
  if (results) {
    return (
      <EnrolmentResults
        results={results}
        onEdit={enrolment.closeResults}
        onDone={enrolment.discardGuard.leaveScreen}
      />
    );
  }
  return (
    <>
      <ScrollBody>
        <FormTextField
          control={control}
          name="emailList"
          label="Email addresses"
          hint="Paste a list from an email or a spreadsheet, or type one address a line."
          multiline
          style={styles.emailList}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <RoleField control={control} name="role" />
        <DepartmentField
          control={control}
          name="homeDepartmentId"
          catalog={catalog}
          label="Home department"
        />
      </ScrollBody>
      <ScreenFooter>
        <FormErrorsNotice control={control} />
        <ErrorNotice error={enrolment.error} />
        <Button
          label={
            emailCount > 0
              ? `Add ${formatCount(emailCount, 'person', 'people')}`
              : 'Add'
          }
          isLoading={enrolment.isSaving}
          onPress={enrolment.enrolPeople}
        />
      </ScreenFooter>
      <DiscardDialog {...enrolment.discardGuard.dialogProps} />
    </>
  );
}

export default function AddPeopleScreen(): ReactElement {
  const catalog = useCatalog();
  return (
    <Screen title="Add people">
      {catalog.data ? (
        <AddPeopleForm catalog={catalog.data} />
      ) : (
        <LoadFallback loadState={catalog} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Fixed, so that a long list does not push the role out of view.
  emailList: { height: 160 },
});

import type { EvaluationSubjectQuery, Person } from '@wardtally/domain';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import BottomSheet from '../../components/BottomSheet';
import Column from '../../components/Column';
import ErrorNotice from '../../components/ErrorNotice';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import PickerField from '../../components/PickerField';
import RetryButton from '../../components/RetryButton';
import SearchField from '../../components/SearchField';
import Touchable from '../../components/Touchable';
import { colors, spacing } from '../../config/theme';
import { useTraineeSearch } from '../../hooks/evaluations/useTraineeSearch';
import { useDisclosure } from '../../hooks/useDisclosure';

interface TraineeFieldProps {
  role: EvaluationSubjectQuery['role'];
  value: Person | undefined;
  error?: string;
  isDisabled: boolean;
  onChange(trainee: Person): void;
}

/** Unlike SelectField, searches on the server: faculty cannot list all trainees. */
export default function TraineeField({
  role,
  value,
  error,
  isDisabled,
  onChange,
}: TraineeFieldProps): ReactElement {
  const sheet = useDisclosure();
  const [searchText, setSearchText] = useState('');
  const search = useTraineeSearch(role, searchText);

  function selectTrainee(trainee: Person): void {
    sheet.close();
    onChange(trainee);
  }

  return (
    <>
      <PickerField
        label="Trainee"
        valueText={value?.fullName}
        placeholder={isDisabled ? 'Choose a form first' : undefined}
        error={error}
        icon="magnify"
        isDisabled={isDisabled}
        onPress={sheet.open}
      />
      <BottomSheet
        isVisible={sheet.isOpen}
        title="Trainee"
        header={
          <SearchField
            label="Search by name"
            value={searchText}
            onChange={setSearchText}
          />
        }
        onClose={sheet.close}
        onHidden={() => setSearchText('')}
      >
        {search.hint && <AppText variant="caption">{search.hint}</AppText>}
        <Column>
          {search.trainees.map(trainee => (
            <Touchable
              key={trainee.id}
              role="radio"
              aria-checked={trainee.id === value?.id}
              onPress={() => selectTrainee(trainee)}
              style={styles.option}
            >
              <ListRow title={trainee.fullName}>
                {trainee.id === value?.id && <Icon name="check" size={18} />}
              </ListRow>
            </Touchable>
          ))}
        </Column>
        {search.isLoading && (
          <ActivityIndicator color={colors.brand} aria-label="Searching" />
        )}
        <ErrorNotice error={search.error}>
          <RetryButton onRetry={search.reload} />
        </ErrorNotice>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  option: { justifyContent: 'center', padding: spacing.md },
});

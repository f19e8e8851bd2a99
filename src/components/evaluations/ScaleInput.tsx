import type { EvaluationQuestion } from '@wardtally/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';
import { formatAnswer } from '../../services/evaluations/evaluationText';
import AppText from '../AppText';
import Touchable from '../Touchable';
import Stars from './Stars';

// More would make the targets narrower than 44 pt on a small phone.
const MAX_OPTIONS_PER_ROW = 6;

interface ScaleInputProps {
  question: EvaluationQuestion;
  value: number | undefined;
  onChange(value: number): void;
}

/** The library's stars have no role or label, so each is wrapped in a radio button. */
export default function ScaleInput({
  question,
  value = 0,
  onChange,
}: ScaleInputProps): ReactElement {
  const { scaleMax, text } = question;
  const ratings = Array.from({ length: scaleMax }, (_, index) => index + 1);
  const columnCount =
    scaleMax > MAX_OPTIONS_PER_ROW ? Math.ceil(scaleMax / 2) : scaleMax;
  return (
    <View role="radiogroup" aria-label={text} style={styles.options}>
      {ratings.map(rating => (
        <Touchable
          key={rating}
          role="radio"
          aria-checked={rating === value}
          aria-label={formatAnswer(question, rating)}
          onPress={() => onChange(rating)}
          style={[
            styles.option,
            { width: `${Math.floor(100 / columnCount)}%` },
            rating === value && styles.selectedOption,
          ]}
        >
          <Stars count={1} filledCount={rating <= value ? 1 : 0} size={30} />
          <AppText variant="badge" color={colors.label}>
            {rating}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
  selectedOption: { backgroundColor: colors.brandTint },
});

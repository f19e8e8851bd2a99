import type { PooledQuestion } from '@wardtally/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing, tileColors } from '../../config/theme';
import AppText from '../AppText';
import Column from '../Column';
import ProgressBar from '../ProgressBar';

export default function PooledAnswer({
  question,
}: {
  question: PooledQuestion;
}): ReactElement {
  const { text, mean, scaleMax, yesCount, noCount, comments } = question;
  if (mean !== null) {
    return (
      <Column gap="sm">
        <AppText variant="input">{`Mean ${mean.toFixed(1)} of ${scaleMax}`}</AppText>
        <ProgressBar
          label={text}
          progress={mean / scaleMax}
          color={tileColors.violet}
        />
      </Column>
    );
  }
  if (yesCount + noCount > 0) {
    return (
      <AppText variant="input">{`${yesCount} yes · ${noCount} no`}</AppText>
    );
  }
  if (comments.length === 0) {
    return <AppText color={colors.muted}>Not answered</AppText>;
  }
  return (
    <Column gap="sm">
      {comments.map((comment, index) => (
        <AppText key={index} style={styles.comment}>
          {comment}
        </AppText>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  comment: {
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.page,
  },
});

import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../config/theme';
import AppText from '../AppText';
import Card from '../Card';
import Row from '../Row';
import StatusPill from '../StatusPill';

interface QuestionCardProps extends PropsWithChildren {
  index: number;
  text: string;
}

export default function QuestionCard({
  index,
  text,
  children,
}: QuestionCardProps): ReactElement {
  return (
    <Card testID={`question-${index + 1}`}>
      <Row style={styles.heading}>
        <StatusPill tone="brand" label={String(index + 1)} />
        <AppText variant="button" color={colors.text} role="heading">
          {text}
        </AppText>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start' },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { colors } from '../config/theme';

const BAR_HEIGHT = 8;

interface ProgressBarProps {
  label: string;
  /** 0 to 1; larger values are drawn as full. */
  progress: number;
  color?: string;
}

export default function ProgressBar({
  label,
  progress,
  color = colors.brand,
}: ProgressBarProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      // Native accessibility values must be integers.
      aria-valuenow={Math.round(Math.min(progress, 1) * 100)}
    >
      <Bar
        progress={progress}
        animated={false}
        width={null}
        height={BAR_HEIGHT}
        borderRadius={BAR_HEIGHT / 2}
        borderWidth={0}
        color={color}
        unfilledColor={colors.line}
      />
    </View>
  );
}

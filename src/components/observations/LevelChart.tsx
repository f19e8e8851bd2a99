import type { EpaProgressPoint } from '@wardtally/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Text } from 'react-native-svg';
import { colors, typography } from '../../config/theme';
import AppText from '../AppText';
import Row from '../Row';
import { formatInstantDate } from '../../services/format';

const LEVEL_HEIGHT = 20;
const POINT_RADIUS = 4;
// Horizontal positions are percentages, so the chart needs no measuring.
const GRID_START_PERCENT = 6;
const FIRST_POINT_PERCENT = 9;
const LAST_POINT_PERCENT = 97;

/** Spaces the points evenly, with the latest on the right. */
function getPointX(index: number, pointCount: number): string {
  const fraction = pointCount === 1 ? 1 : index / (pointCount - 1);
  return `${FIRST_POINT_PERCENT + fraction * (LAST_POINT_PERCENT - FIRST_POINT_PERCENT)}%`;
}

function getLevelY(level: number, levelCount: number): number {
  return (levelCount - level + 0.5) * LEVEL_HEIGHT;
}

interface LevelChartProps {
  /** At least one, oldest first, all on the same scale. */
  points: readonly EpaProgressPoint[];
}

export default function LevelChart({ points }: LevelChartProps): ReactElement {
  const { levelCount } = points[0];
  const levels = Array.from({ length: levelCount }, (_, index) => index + 1);
  const markers = points.map((point, index) => ({
    id: point.observationId,
    x: getPointX(index, points.length),
    y: getLevelY(point.level, levelCount),
  }));
  const dates = points.map(point => formatInstantDate(point.observedAt));
  const description = points
    .map((point, index) => `${point.level} on ${dates[index]}`)
    .join('; ');

  return (
    <View accessible role="img" aria-label={`Level over time: ${description}`}>
      <Svg width="100%" height={levelCount * LEVEL_HEIGHT}>
        {levels.map(level => {
          const y = getLevelY(level, levelCount);
          return (
            <G key={level}>
              <Text
                x={0}
                y={y + typography.caption.fontSize / 3}
                fontFamily={typography.caption.fontFamily}
                fontSize={typography.caption.fontSize}
                fill={colors.secondary}
              >
                {level}
              </Text>
              <Line
                x1={`${GRID_START_PERCENT}%`}
                x2="100%"
                y1={y}
                y2={y}
                stroke={colors.line}
              />
            </G>
          );
        })}
        {markers.map(({ id, x, y }, index) => (
          <G key={id}>
            {index > 0 && (
              <Line
                x1={markers[index - 1].x}
                y1={markers[index - 1].y}
                x2={x}
                y2={y}
                stroke={colors.brand}
                strokeWidth={2}
              />
            )}
            <Circle cx={x} cy={y} r={POINT_RADIUS} fill={colors.brand} />
          </G>
        ))}
      </Svg>
      <Row isSpread style={styles.dates}>
        <AppText variant="caption">{dates.length > 1 ? dates[0] : ''}</AppText>
        <AppText variant="caption">{dates[dates.length - 1]}</AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  dates: { marginLeft: `${GRID_START_PERCENT}%` },
});

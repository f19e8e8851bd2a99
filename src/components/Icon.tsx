import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { colors } from '../config/theme';
import type { IconName } from '../types/display';

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the enclosing control or text carries the accessible name. */
export default function Icon({
  name,
  size = 22,
  color = colors.brand,
}: IconProps): ReactElement {
  return (
    <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />
  );
}

import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps, ReactNode } from 'react';
import type { ColorToken } from '../constants/colors';
import { useTheme } from '../context/ThemeContext';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control or text beside an icon carries its meaning. */
export function Icon({
  name,
  size = 22,
  color = 'primary',
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}

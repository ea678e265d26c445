import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { memo, type ReactElement } from 'react';
import { useColors, type ColorName } from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export const Icon = memo(function Icon({
  name,
  color = 'textSecondary',
  size = 22,
}: IconProps): ReactElement {
  const colors = useColors();
  return <MaterialDesignIcons aria-hidden name={name} color={colors[color]} size={size} />;
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, TOUCH_TARGET_SIZE, useColors, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  iconSize?: number;
  color?: ColorName;
  background?: ColorName;
}

export function IconButton({
  icon,
  iconSize,
  color,
  background,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={color} size={iconSize} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../theme';
import { Button } from './Button';
import type { IconName } from './Icon';

interface NoticeButtonProps {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

/** The action inside a Notice. */
export function NoticeButton(props: NoticeButtonProps): ReactElement {
  return <Button variant="surface" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', minHeight: TOUCH_TARGET_SIZE, marginTop: SPACING.sm },
});

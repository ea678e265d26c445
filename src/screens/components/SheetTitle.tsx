import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADII, SPACING } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export function SheetGrabber(): ReactElement {
  const styles = useStyles();
  return <View style={styles.grabber} />;
}

interface SheetTitleProps {
  title: string;
  onClose: () => void;
}

export function SheetTitle({ title, onClose }: SheetTitleProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      <IconButton label="Close" icon="close" onPress={onClose} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.textSecondary,
    opacity: 0.35,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
}));

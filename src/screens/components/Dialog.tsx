import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADII, SPACING } from '../theme';
import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { Overlay, type OverlayProps } from './Overlay';

interface DialogProps extends OverlayProps {
  buttons: ReactNode;
}

export function Dialog({ buttons, children, ...overlayProps }: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Overlay alignment="center" {...overlayProps}>
      <FormScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <AppText role="heading" variant="heading">
          {overlayProps.title}
        </AppText>
        {children}
        <View style={styles.buttons}>{buttons}</View>
      </FormScrollView>
    </Overlay>
  );
}

const useStyles = createThemedStyles(colors => ({
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: RADII.result,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.md, padding: 20 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
  },
}));

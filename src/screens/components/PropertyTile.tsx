import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { MISSING_VALUE } from '../../utils/format/formatNumber';
import { createThemedStyles, RADII, SPACING } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Fits "Electronegativity" on one line. With large text, each tile therefore takes a whole row. */
const MIN_TILE_WIDTH = 130;
/** The largest scale at which that width fits at 320 pt. */
const MAX_WIDTH_SCALE = 2.2;

interface PropertyTileProps {
  name: string;
  value: string;
  unit?: string;
  note?: string;
  /** Makes the tile a button that passes the value with its unit. */
  onCopy?: (text: string) => void;
}

/** A key figure. Its accessible name is "name: value unit, note". */
export function PropertyTile({ name, value, unit, note, onCopy }: PropertyTileProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const tileStyle = [
    styles.tile,
    { minWidth: MIN_TILE_WIDTH * Math.min(fontScale, MAX_WIDTH_SCALE) },
  ];
  const isMissing = value === MISSING_VALUE;
  const hasUnit = unit !== undefined && !isMissing;
  const valueText = hasUnit ? `${value} ${unit}` : value;
  const label = `${name}: ${valueText}${note ? `, ${note}` : ''}`;
  const content = (
    <>
      <AppText variant="caption" color="textSecondary">
        {name}
      </AppText>
      <AppText variant="value" color={isMissing ? 'textSecondary' : 'text'}>
        {value}
        {hasUnit && <AppText variant="caption" color="textSecondary">{` ${unit}`}</AppText>}
      </AppText>
      {note !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {note}
        </AppText>
      )}
    </>
  );

  return onCopy && !isMissing ? (
    <Touchable
      label={label}
      accessibilityHint="Copies the value"
      onPress={() => onCopy(valueText)}
      style={tileStyle}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={tileStyle}>
      {content}
    </View>
  );
}

/** Lays tiles out two to a row. */
export function PropertyGrid({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.grid}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

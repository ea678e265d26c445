import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Element } from '../../../utils/catalog/types';
import { CATEGORY_NAMES, formatTablePosition } from '../../../utils/format/formatElement';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { CATEGORY_COLORS, FONTS, RADII, SPACING, useIsCompactHeight, useScheme } from '../../theme';

const TILE_SIZE = 80;
const COMPACT_TILE_SIZE = 56;
/** The header does not scroll, so larger text would leave the figures no room. */
const MAX_TEXT_SCALE = 1.3;

interface ElementHeaderProps {
  element: Element;
  onClose: () => void;
}

export function ElementHeader({ element, onClose }: ElementHeaderProps): ReactElement {
  const backgroundColor = CATEGORY_COLORS[useScheme()][element.category];
  const isCompact = useIsCompactHeight();
  const size = isCompact ? COMPACT_TILE_SIZE : TILE_SIZE;

  return (
    <View style={[styles.header, isCompact && styles.compactHeader]}>
      <View
        accessible
        role="img"
        aria-label={`Atomic number ${element.atomicNumber}, symbol ${element.symbol}`}
        style={[styles.tile, { minWidth: size, minHeight: size, backgroundColor }]}
      >
        <AppText variant="label" allowFontScaling={false} style={styles.number}>
          {element.atomicNumber}
        </AppText>
        <AppText
          allowFontScaling={false}
          style={[styles.symbol, { fontSize: size * 0.44, lineHeight: size * 0.55 }]}
        >
          {element.symbol}
        </AppText>
      </View>
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant="value"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {element.name}
        </AppText>
        <View style={isCompact && styles.compactCaptions}>
          {[CATEGORY_NAMES[element.category], formatTablePosition(element)].map(text => (
            <AppText key={text} color="textSecondary" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
              {text}
            </AppText>
          ))}
        </View>
      </View>
      <IconButton label="Close" icon="close" onPress={onClose} style={styles.closeButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  compactHeader: { paddingTop: 0, paddingBottom: SPACING.xs },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: SPACING.sm,
    borderRadius: RADII.card,
  },
  number: { position: 'absolute', top: SPACING.xs, left: SPACING.sm },
  symbol: { fontFamily: FONTS.semiBold },
  texts: { flex: 1, marginLeft: SPACING.md },
  compactCaptions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  closeButton: { alignSelf: 'flex-start' },
});

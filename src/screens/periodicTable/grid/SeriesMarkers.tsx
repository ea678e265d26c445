import { Fragment, memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { createThemedStyles, FONTS } from '../../theme';
import { getRowOffset } from '../tableLayout';
import type { CellStyles } from './createCellStyles';

const SERIES = [
  { name: 'Lanthanides', first: 57, last: 71, period: 6, gridRow: 8 },
  { name: 'Actinides', first: 89, last: 103, period: 7, gridRow: 9 },
];

/** Marks each series' position in group 3, and repeats its range in front of its row. */
export const SeriesMarkers = memo(function SeriesMarkers({
  cellStyles: { pitch, width, box, name: nameLine },
}: {
  cellStyles: CellStyles;
}): ReactElement[] {
  const styles = useStyles();
  const fontSize = Math.max(pitch.width * 0.2, Math.min(9, pitch.width * 0.42));
  const textStyle = [styles.text, { fontSize, lineHeight: fontSize * 1.15 }];

  return SERIES.map(({ name, first, last, period, gridRow }) => (
    <Fragment key={name}>
      <View
        accessible
        role="img"
        aria-label={`${name}, elements ${first} to ${last}, are below the table`}
        style={[
          box,
          styles.marker,
          { left: 2 * pitch.width, top: getRowOffset(period) * pitch.height },
        ]}
      >
        <AppText color="textSecondary" allowFontScaling={false} style={textStyle}>
          {`${first}${nameLine ? '–' : '\n'}${last}`}
        </AppText>
      </View>
      <View
        aria-hidden
        style={[
          box,
          styles.rowLabel,
          { width: pitch.width + width, top: getRowOffset(gridRow) * pitch.height },
        ]}
      >
        <AppText color="textSecondary" allowFontScaling={false} style={textStyle}>
          {`${nameLine ? `${name}\n` : ''}${first}–${last}`}
        </AppText>
      </View>
    </Fragment>
  ));
});

const useStyles = createThemedStyles(colors => ({
  marker: {
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  rowLabel: { justifyContent: 'center' },
  text: { fontFamily: FONTS.medium, textAlign: 'center' },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Touchable } from '../components/Touchable';
import {
  createThemedStyles,
  MAX_CONTENT_WIDTH,
  RADII,
  SPACING,
  TOUCH_TARGET_SIZE,
  useIsCompactHeight,
} from '../theme';

interface HelperKey {
  title: string;
  label: string;
  text: string;
}

const MAX_KEY_FONT_SCALE = 1.3;
const SYMBOL_KEYS: HelperKey[] = [
  { title: '+', label: 'Insert +', text: '+' },
  { title: '→', label: 'Insert → arrow', text: ' → ' },
  { title: '(', label: 'Insert ( opening parenthesis', text: '(' },
  { title: ')', label: 'Insert ) closing parenthesis', text: ')' },
  { title: '·', label: 'Insert · hydrate dot', text: '·' },
  { title: '^', label: 'Insert ^ for a charge', text: '^' },
  { title: '[', label: 'Insert [ opening bracket', text: '[' },
  { title: ']', label: 'Insert ] closing bracket', text: ']' },
  { title: '−', label: 'Insert − minus', text: '-' },
  { title: 'e⁻', label: 'Insert e⁻ electron', text: 'e^-' },
];
const DIGIT_KEYS: HelperKey[] = Array.from('1234567890', digit => ({
  title: digit,
  label: `Insert ${digit}`,
  text: digit,
}));

interface HelperKeyboardProps {
  onInsert: (text: string) => void;
  onBalance: () => void;
}

/** The characters that the system keyboard hides on other pages. One row in landscape. */
export function HelperKeyboard({ onInsert, onBalance }: HelperKeyboardProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompactHeight();
  const { left, right } = useSafeAreaInsets();
  // The bar reaches the screen's edges, while its keys stay clear of the notch.
  const edgeStyle = {
    marginLeft: -left,
    marginRight: -right,
    paddingLeft: left + SPACING.sm,
    paddingRight: right + SPACING.sm,
  };

  return (
    <View style={[styles.bar, edgeStyle]}>
      <View style={isCompact ? styles.compactContent : styles.content}>
        {[SYMBOL_KEYS, DIGIT_KEYS].map(keys => (
          <View key={keys[0].title} style={[styles.row, isCompact && styles.compactRow]}>
            {keys.map(({ title, label, text }) => (
              <Touchable
                key={title}
                label={label}
                onPress={() => onInsert(text)}
                style={styles.key}
              >
                <AppText variant="field" maxFontSizeMultiplier={MAX_KEY_FONT_SCALE}>
                  {title}
                </AppText>
              </Touchable>
            ))}
          </View>
        ))}
        <Button label="Balance" onPress={onBalance} style={styles.button} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH, gap: 6 },
  compactContent: { flexDirection: 'row', gap: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.xs },
  compactRow: { flex: 1 },
  key: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.badge,
    backgroundColor: colors.surfaceMuted,
  },
  button: { minHeight: TOUCH_TARGET_SIZE },
}));

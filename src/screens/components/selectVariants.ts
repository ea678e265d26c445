import {
  createThemedStyles,
  RADII,
  SPACING,
  TOUCH_TARGET_SIZE,
  TYPOGRAPHY,
  type ColorName,
} from '../theme';

const TAG_HEIGHT = 24;

/** A chip stands alone, a unit ends a text field, a tag annotates a row, a segment joins a bar. */
export const SELECT_VARIANTS = {
  chip: { arrowColor: 'text', hitSlop: 0 },
  unit: { arrowColor: 'accent', hitSlop: 0 },
  tag: { arrowColor: 'textSecondary', hitSlop: (TOUCH_TARGET_SIZE - TAG_HEIGHT) / 2 },
  segment: { arrowColor: 'textSecondary', hitSlop: 0 },
} satisfies Record<string, { arrowColor: ColorName; hitSlop: number }>;

export type SelectVariant = keyof typeof SELECT_VARIANTS;

export const useSelectTriggerStyles = createThemedStyles(colors => ({
  container: { width: 'auto' },
  trigger: {
    width: 'auto',
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingVertical: 0,
    borderWidth: 0,
    borderRadius: RADII.pill,
    backgroundColor: 'transparent',
  },
  text: { flex: -1, ...TYPOGRAPHY.bodyMedium },
  arrow: { marginLeft: 0 },
  chip: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  chipText: { color: colors.text },
  unit: { minWidth: TOUCH_TARGET_SIZE, paddingLeft: SPACING.xs, paddingRight: SPACING.xs },
  unitText: { ...TYPOGRAPHY.strong, color: colors.accent },
  tag: {
    minHeight: TAG_HEIGHT,
    paddingLeft: 10,
    paddingRight: 2,
    backgroundColor: colors.surfaceMuted,
  },
  tagText: { ...TYPOGRAPHY.label, color: colors.textSecondary },
  segment: { paddingLeft: SPACING.sm, paddingRight: SPACING.xs },
  segmentText: { color: colors.textSecondary },
}));

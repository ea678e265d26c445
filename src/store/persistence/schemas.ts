import * as v from 'valibot';
import { SIG_FIGS_CHOICES } from '../settingsSlice';

const textSchema = v.pipe(v.string(), v.nonEmpty());
const positiveIntegerSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(1));
const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

export const recentSchema = v.object({
  inputText: textSchema,
  balancedText: v.pipe(v.string(), v.includes(' → ')),
});

export const favoriteSchema = v.object({
  id: textSchema,
  label: textSchema,
  ...recentSchema.entries,
  coefficients: v.array(positiveIntegerSchema),
  species: v.array(textSchema),
  sidesSplit: positiveIntegerSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const SETTING_SCHEMAS = {
  gasConditions: v.picklist(['STP', 'SATP']),
  sigFigs: v.picklist(SIG_FIGS_CHOICES),
  tempUnit: v.picklist(['C', 'K', 'F']),
  theme: v.picklist(['system', 'light', 'dark']),
};

export const dataVersionSchema = v.object({
  version: positiveIntegerSchema,
  loadedAt: timestampSchema,
});

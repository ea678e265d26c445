import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CustomConditionsEntry } from '../utils/chemistry/stoichiometry/form/readCustomConditions';
import {
  EMPTY_ROW_ENTRY,
  findAmountField,
  type FieldEntry,
  type KnownState,
  type RowEntry,
  type RowFieldName,
} from '../utils/chemistry/stoichiometry/form/rowEntry';
import type { GasPreset } from '../utils/chemistry/stoichiometry/gasConditions';
import { MAX_SPECIES_COUNT } from '../utils/chemistry/limits';
import { equationBalanced } from './equationSlice';
import { sessionReset } from './sessionReset';
import { settingsChanged } from './settingsSlice';

export type ConditionsChoice = GasPreset | 'custom';

/** What belongs to one equation. */
interface Entries {
  /** Indexed like the equation's species. */
  rows: RowEntry[];
  expectedYield: FieldEntry<'%'>;
}

interface StoichiometryState extends Entries {
  /** The equation that the entries were typed for. */
  balancedText: string | null;
  /** Whether Calculate was pressed since a number last changed. Results are derived while it is. */
  isSubmitted: boolean;
  isLimitingMode: boolean;
  /** Null follows the default in Settings. */
  conditionsChoice: ConditionsChoice | null;
  customConditions: CustomConditionsEntry;
}

type RowAction<Payload = unknown> = PayloadAction<{ rowIndex: number } & Payload>;

const EMPTY_ENTRIES: Entries = {
  rows: Array.from({ length: MAX_SPECIES_COUNT }, () => EMPTY_ROW_ENTRY),
  expectedYield: { text: '', unit: '%' },
};

const initialState: StoichiometryState = {
  ...EMPTY_ENTRIES,
  balancedText: null,
  isSubmitted: false,
  isLimitingMode: false,
  conditionsChoice: null,
  customConditions: {
    temperature: { text: '25', unit: '°C' },
    pressure: { text: '1', unit: 'atm' },
  },
};

export const stoichiometrySlice = createSlice({
  name: 'stoichiometry',
  initialState,
  reducers: {
    rowTextChanged: (state, { payload }: RowAction<{ field: RowFieldName; text: string }>) => {
      state.rows[payload.rowIndex].fields[payload.field].text = payload.text;
      state.isSubmitted = false;
    },
    rowUnitChanged: (state, { payload }: RowAction<{ field: RowFieldName; unit: string }>) => {
      const field: FieldEntry = state.rows[payload.rowIndex].fields[payload.field];
      field.unit = payload.unit;
    },
    rowStateChosen: (state, { payload }: RowAction<{ state: KnownState }>) => {
      const row = state.rows[payload.rowIndex];
      row.chosenState = payload.state;
      // Either of these makes the row a solution, whatever state was chosen.
      if (payload.state !== 'aqueous') {
        row.fields.concentration.text = '';
        row.fields.solutionVolume.text = '';
      }
    },
    /** The amount turns out to be the volume being titrated, or the product that was isolated. */
    rowAmountMoved: (
      state,
      { payload }: RowAction<{ field: 'solutionVolume' | 'actualAmount' }>,
    ) => {
      const row = state.rows[payload.rowIndex];
      const source = row.fields[findAmountField(row) ?? 'amount'];
      Object.assign(row.fields[payload.field], source);
      source.text = '';
    },
    otherAmountsCleared: (state, { payload }: RowAction) => {
      state.rows.forEach((row, rowIndex) => {
        const field = findAmountField(row);
        if (field && rowIndex !== payload.rowIndex && row.fields[field].unit !== 'equiv') {
          row.fields[field].text = '';
        }
      });
    },
    expectedYieldChanged: (state, action: PayloadAction<string>) => {
      state.expectedYield.text = action.payload;
      state.isSubmitted = false;
    },
    limitingModeChanged: (state, action: PayloadAction<boolean>) => {
      state.isLimitingMode = action.payload;
    },
    conditionsChosen: (state, action: PayloadAction<ConditionsChoice>) => {
      state.conditionsChoice = action.payload;
    },
    customConditionsChanged: (state, action: PayloadAction<Partial<CustomConditionsEntry>>) => {
      Object.assign(state.customConditions, action.payload);
      state.isSubmitted = false;
    },
    calculationRequested: state => {
      state.isSubmitted = true;
    },
    entriesCleared: state => ({ ...state, ...EMPTY_ENTRIES, isSubmitted: false }),
    entriesRestored: (
      state,
      { payload }: PayloadAction<Entries & { balancedText: string | null }>,
    ) =>
      payload.balancedText === state.balancedText
        ? { ...state, ...payload, isSubmitted: false }
        : state,
  },
  extraReducers: builder =>
    builder
      .addCase(equationBalanced, (state, { payload: { balancedText } }) =>
        balancedText === state.balancedText
          ? state
          : { ...state, ...EMPTY_ENTRIES, balancedText, isSubmitted: false },
      )
      .addCase(settingsChanged, (state, action) => {
        if (action.payload.gasConditions) {
          state.conditionsChoice = null;
        }
      })
      .addCase(sessionReset, () => initialState),
  selectors: {
    selectRowEntries: state => state.rows,
    selectRowEntry: (state, rowIndex: number) => state.rows[rowIndex],
    selectExpectedYield: state => state.expectedYield,
    selectIsCalculationRequested: state => state.isSubmitted,
    selectIsLimitingMode: state => state.isLimitingMode,
    selectCustomConditions: state => state.customConditions,
  },
});

export const {
  rowTextChanged,
  rowUnitChanged,
  rowStateChosen,
  rowAmountMoved,
  otherAmountsCleared,
  expectedYieldChanged,
  limitingModeChanged,
  conditionsChosen,
  customConditionsChanged,
  calculationRequested,
  entriesCleared,
  entriesRestored,
} = stoichiometrySlice.actions;

export const {
  selectRowEntries,
  selectRowEntry,
  selectExpectedYield,
  selectIsCalculationRequested,
  selectIsLimitingMode,
  selectCustomConditions,
} = stoichiometrySlice.selectors;

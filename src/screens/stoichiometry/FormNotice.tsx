import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFormError } from '../../store/stoichiometrySelectors';
import {
  limitingModeChanged,
  otherAmountsCleared,
  rowAmountMoved,
} from '../../store/stoichiometrySlice';
import type { Species } from '../../utils/chemistry/types';
import { typesetFormula } from '../../utils/format/typesetFormula';
import { Chip } from '../components/Chip';
import { ChipGroup } from '../components/ChipGroup';
import { Notice } from '../components/Notice';

const SIMPLE_NOTICES = {
  no_amount: {
    title: 'Enter an amount first',
    message: 'Fill in the substance that you know, or the product that you want to make.',
  },
  only_equivalents: {
    title: 'Equivalents need a reference',
    message: 'Enter one reactant, or the product that you want, by mass, moles or volume.',
  },
  invalid_expected_yield: {
    title: 'Check the expected yield',
    message: "It is in each product's options, and must be above 0% and at most 100%.",
  },
  invalid_value: {
    title: 'These numbers cannot be used',
    message: 'Every amount must be a number greater than zero.',
  },
};

/** Explains a problem that no single field has, and offers the ways out of it. */
export function FormNotice({ species }: { species: Species[] }): ReactElement | null {
  const dispatch = useAppDispatch();
  const error = useAppSelector(selectFormError);
  if (!error || error.kind === 'invalid_rows' || error.kind === 'invalid_conditions') {
    return null;
  }
  if (!('rowIndexes' in error)) {
    return <Notice tone="warning" {...SIMPLE_NOTICES[error.kind]} />;
  }

  function renderChip(rowIndex: number, isIsolated: boolean): ReactElement {
    const { formula } = species[rowIndex];
    const formatTitle = (name: string): string =>
      isIsolated ? `${name} is what I isolated` : `Keep only ${name}`;
    const action = isIsolated
      ? rowAmountMoved({ rowIndex, field: 'actualAmount' })
      : otherAmountsCleared({ rowIndex });
    return (
      <Chip
        key={`${rowIndex}-${isIsolated}`}
        label={formatTitle(formula)}
        title={formatTitle(typesetFormula(formula))}
        onPress={() => dispatch(action)}
      />
    );
  }

  const productIndexes = error.rowIndexes.filter(index => species[index].side === 'product');
  const hasProduct = productIndexes.length > 0;
  return (
    <Notice
      tone="warning"
      title="More than one amount"
      message={
        hasProduct
          ? 'Start from one of them, or treat a product as isolated to get its percent yield.'
          : 'Compare them to see which runs out first, or start from just one.'
      }
    >
      <ChipGroup>
        {!hasProduct && (
          <Chip
            label="Find the limiting reagent"
            onPress={() => dispatch(limitingModeChanged(true))}
          />
        )}
        {productIndexes.map(rowIndex => renderChip(rowIndex, true))}
        {error.rowIndexes.map(rowIndex => renderChip(rowIndex, false))}
      </ChipGroup>
    </Notice>
  );
}

import type { ReactElement } from 'react';
import type { CompositionDraft } from '../../../utils/chemistry/composition/readCompositionForm';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { createRow } from './useCompositionDraft';

const EXAMPLES: Record<string, CompositionDraft> = {
  Caffeine: {
    unit: '%',
    rows: [
      createRow('C', '49.48'),
      createRow('H', '5.19'),
      createRow('N', '28.85'),
      createRow('O', '16.48'),
    ],
    molarMassText: '194.2',
  },
  'Vitamin C': {
    unit: '%',
    rows: [createRow('C', '40.92'), createRow('H', '4.58'), createRow('O', '54.50')],
    molarMassText: '176',
  },
  'An iron oxide': {
    unit: 'g',
    rows: [createRow('Fe', '2.171'), createRow('O', '0.829')],
    molarMassText: '',
  },
};

export function CompositionExamples({
  onChoose,
}: {
  onChoose: (draft: CompositionDraft) => void;
}): ReactElement {
  return (
    <>
      <SectionTitle title="Try an example" />
      <ChipGroup>
        {Object.entries(EXAMPLES).map(([label, draft]) => (
          <Chip key={label} label={label} onPress={() => onChoose(draft)} />
        ))}
      </ChipGroup>
    </>
  );
}

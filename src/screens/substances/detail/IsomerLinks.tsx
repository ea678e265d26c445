import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Substance } from '../../../utils/catalog/types';
import { Button } from '../../components/Button';
import { SectionTitle } from '../../components/SectionTitle';
import { useAppNavigation } from '../../components/useAppNavigation';
import { SubstanceRow } from '../list/SubstanceRow';

const PAGE_SIZE = 10;

/** The substances that an ambiguous formula may stand for. */
export function IsomerLinks({ candidates }: { candidates: Substance[] }): ReactElement | null {
  const navigation = useAppNavigation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const visibleCandidates = candidates.slice(0, visibleCount);

  return candidates.length === 0 ? null : (
    <>
      <SectionTitle title="Substances with these atoms" accessory={String(candidates.length)} />
      <View>
        {visibleCandidates.map((substance, index) => (
          <SubstanceRow
            key={substance.id}
            substance={substance}
            query=""
            isFirst={index === 0}
            isLast={index === visibleCandidates.length - 1}
            onOpen={reference => navigation.push('SubstanceDetail', reference)}
          />
        ))}
      </View>
      {candidates.length > visibleCount && (
        <Button
          label="Show more"
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

import { memo, useMemo, type ReactElement } from 'react';
import { useCatalog } from '../../../store/hooks';
import {
  filterSubstances,
  findSubstanceByName,
  findSubstancesByFormula,
  searchSubstances,
} from '../../../utils/catalog';
import { MAX_RESULT_COUNT, MIN_QUERY_LENGTH } from '../../../utils/catalog/search/searchSubstances';
import type { Catalog } from '../../../utils/catalog/types';
import { findFormulaReadings, parseFormula } from '../../../utils/chemistry';
import type { ParsedFormula } from '../../../utils/chemistry/types';
import { SectionTitle } from '../../components/SectionTitle';
import { useAnnouncement } from '../../components/useAnnouncement';
import { FormulaLink } from './FormulaLink';
import { NoResults, type NoResultsProps } from './NoResults';
import { SubstanceList } from './SubstanceList';

interface SubstanceResultsProps extends NoResultsProps {
  browseHeader?: ReactElement;
}

function isListedInAnyCase(query: string, catalog: Catalog): boolean {
  return findFormulaReadings(query, catalog).some(
    formula => findSubstancesByFormula(formula, catalog).length > 0,
  );
}

/** Such as C2H5, which starts listed formulas without being one. Not THF or CUSO4. */
function findUnlistedFormula(query: string, catalog: Catalog): ParsedFormula | null {
  const result = parseFormula(query, catalog);
  return result.ok && !isListedInAnyCase(query, catalog) && !findSubstanceByName(query, catalog)
    ? result.formula
    : null;
}

function formatCount(count: number): string {
  // toLocaleString would load Intl, which takes longer than the search.
  return `${String(count).replace(/\B(?=\d{3}$)/, ',')} ${count === 1 ? 'substance' : 'substances'}`;
}

function describeResults(resultCount: number): string {
  if (resultCount === 0) {
    return 'No substance found';
  }
  return resultCount === MAX_RESULT_COUNT
    ? `These are the best ${MAX_RESULT_COUNT} matches. Type more to find others.`
    : `${formatCount(resultCount)} found`;
}

/** Memoized, so that a keystroke renders the field alone until the query settles. */
export const SubstanceResults = memo(function SubstanceResults(
  props: SubstanceResultsProps,
): ReactElement {
  const { substances, query, filter, browseHeader } = props;
  const catalog = useCatalog();
  const isSearching = query.length >= MIN_QUERY_LENGTH;
  const scope = useMemo(() => filterSubstances(substances, filter), [substances, filter]);
  const results = useMemo(
    () => (isSearching ? searchSubstances(query, catalog, scope) : scope),
    [isSearching, query, catalog, scope],
  );
  useAnnouncement(isSearching ? describeResults(results.length) : null);

  if (results.length === 0) {
    return <NoResults {...props} />;
  }
  if (isSearching) {
    const formula = findUnlistedFormula(query, catalog);
    return (
      <SubstanceList
        substances={results}
        query={query}
        header={formula && <FormulaLink formula={formula} />}
        footerText={describeResults(results.length)}
      />
    );
  }
  return (
    <SubstanceList
      substances={results}
      query=""
      header={
        <>
          {browseHeader}
          <SectionTitle
            title={query === '' ? 'Most common first' : 'Type one more character'}
            accessory={formatCount(results.length)}
          />
        </>
      }
    />
  );
});

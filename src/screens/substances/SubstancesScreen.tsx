import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';

export function SubstancesScreen(): ReactElement {
  return <Screen title="Substances" />;
}

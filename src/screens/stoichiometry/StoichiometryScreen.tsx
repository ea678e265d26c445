import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';

export function StoichiometryScreen(): ReactElement {
  return <Screen title="Stoichiometry" />;
}

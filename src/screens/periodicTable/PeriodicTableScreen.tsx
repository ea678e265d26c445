import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';

export function PeriodicTableScreen(): ReactElement {
  return <Screen title="Periodic Table" />;
}

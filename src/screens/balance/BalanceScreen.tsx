import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';

export function BalanceScreen(): ReactElement {
  return <Screen title="Balance" />;
}

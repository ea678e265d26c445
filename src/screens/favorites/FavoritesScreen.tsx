import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';

export function FavoritesScreen(): ReactElement {
  return <Screen title="Favorites" />;
}

import type { Favorite } from '../../store/favorite';
import type { IconName } from '../components/Icon';

export type FavoriteAction = 'balance' | 'stoichiometry' | 'rename' | 'delete';

export type FavoriteActionHandler = (action: FavoriteAction, favorite: Favorite) => void;

export const FAVORITE_ACTIONS: Record<FavoriteAction, { label: string; icon: IconName }> = {
  balance: { label: 'Open in Balance', icon: 'scale-balance' },
  stoichiometry: { label: 'Open in Stoichiometry', icon: 'calculator-variant-outline' },
  rename: { label: 'Rename', icon: 'pencil-outline' },
  delete: { label: 'Delete', icon: 'trash-can-outline' },
};

/** Offered by a swipe, and to screen readers. */
export const EDIT_ACTIONS = ['rename', 'delete'] as const;

import type { PhysicalState } from '../../utils/catalog/types';
import type { IconName } from '../components/Icon';

export const STATE_ICONS: Record<PhysicalState, IconName> = {
  solid: 'cube-outline',
  liquid: 'water-outline',
  gas: 'weather-windy',
  aqueous: 'beaker-outline',
  unknown: 'molecule',
};

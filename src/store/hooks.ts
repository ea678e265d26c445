import { useDispatch, useSelector } from 'react-redux';
import { loadCatalog } from '../api/catalog/loadCatalog';
import type { Catalog } from '../utils/catalog/types';
import type { AppDispatch, RootState } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useCatalog(): Catalog {
  return loadCatalog();
}

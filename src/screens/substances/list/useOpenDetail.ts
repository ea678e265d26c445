import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { useAppNavigation } from '../../components/useAppNavigation';
import type { SubstanceReference } from '../../routes';

export function useOpenDetail(): (reference: SubstanceReference) => void {
  const navigation = useAppNavigation();
  return useCallback(
    reference => {
      Keyboard.dismiss();
      navigation.navigate('SubstanceDetail', reference);
    },
    [navigation],
  );
}

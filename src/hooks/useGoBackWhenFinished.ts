import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Leaves a form after the render in which isFinished disables its DiscardChangesGuard. */
export function useGoBackWhenFinished(isFinished: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);
}

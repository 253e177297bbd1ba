import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { DISCARD_QUESTION, useConfirm } from '@/components/ui';

/** Asks before Back throws away typed text. Leaving by `replace` or `popTo`, as after a save, is not questioned. */
export function useLeaveGuard(hasUnsavedText: boolean) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  useEffect(() => {
    if (!hasUnsavedText) return;
    return navigation.addListener('beforeRemove', (event) => {
      const { action } = event.data;
      if (action.type !== 'GO_BACK' && action.type !== 'POP') return;
      event.preventDefault();
      void confirm(DISCARD_QUESTION).then((isConfirmed) => isConfirmed && navigation.dispatch(action));
    });
  }, [hasUnsavedText, navigation, confirm]);
}

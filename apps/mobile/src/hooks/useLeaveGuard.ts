import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { DISCARD_QUESTION, useConfirm } from '@/components/ui/Confirm';
import { askBeforeUnload, BACK_ACTIONS } from '@/services/leaving';

/** Asks before Back or a reload throws away typed text. Leaving by `replace` or `popTo`, as after a save, is not questioned. */
export function useLeaveGuard(hasUnsavedText: boolean) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  useEffect(() => (hasUnsavedText ? askBeforeUnload() : undefined), [hasUnsavedText]);
  useEffect(() => {
    if (!hasUnsavedText) return;
    return navigation.addListener('beforeRemove', (event) => {
      const { action } = event.data;
      // Signing in resets the pages under its own, which is no choice to go back from them.
      if (!BACK_ACTIONS.includes(action.type) || (action.type === 'RESET' && !navigation.isFocused())) return;
      event.preventDefault();
      void confirm(DISCARD_QUESTION).then((isConfirmed) => isConfirmed && navigation.dispatch(action));
    });
  }, [hasUnsavedText, navigation, confirm]);
}

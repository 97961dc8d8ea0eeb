import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { useConfirm } from './Confirm';

/** Asks before a screen with unsaved changes is left. Call the result once they are saved, to leave unasked. */
export function useDiscardGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const leavingAllowed = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    const leave =
      leavingAllowed.current ||
      (await confirm({
        title: 'Discard changes?',
        message: 'What you changed here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return;
    const askBeforeUnload = (event: Event): void => {
      if (!leavingAllowed.current) event.preventDefault();
    };
    window.addEventListener('beforeunload', askBeforeUnload);
    return () => window.removeEventListener('beforeunload', askBeforeUnload);
  }, [dirty]);

  return useCallback(() => {
    leavingAllowed.current = true;
  }, []);
}

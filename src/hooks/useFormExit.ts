import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useServices } from './useRuntime';

/**
 * Runs `commit`, which returns whether it succeeded, and then `leave`. After one success further
 * calls do nothing, so a double tap saves once.
 */
export type SubmitAndLeave = (commit: () => boolean, leave: () => void) => void;

/** Asks before the screen closes while `hasUnsavedChanges`, unless it closes through the result. */
export function useFormExit(hasUnsavedChanges: boolean): SubmitAndLeave {
  const { confirm } = useServices();
  const navigation = useNavigation();
  const hasSubmitted = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (hasSubmitted.current) return navigation.dispatch(data.action);
    void confirm({
      title: 'Discard your changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return (commit, leave) => {
    if (hasSubmitted.current || !commit()) return;
    hasSubmitted.current = true;
    leave();
  };
}

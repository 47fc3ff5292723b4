import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const SNACKBAR_DURATION_MS = 5000;

export interface SnackbarMessage {
  text: string;
  onUndo?(): void;
}

export const useSnackbar = create<{ message: SnackbarMessage | null }>()(() => ({ message: null }));

let dismissTimer: ReturnType<typeof setTimeout> | undefined;

export function dismissSnackbar(): void {
  clearTimeout(dismissTimer);
  useSnackbar.setState({ message: null });
}

/** Shows and announces `message`. It replaces the current one and gets the full duration. */
export function showSnackbar(message: SnackbarMessage): void {
  clearTimeout(dismissTimer);
  dismissTimer = setTimeout(dismissSnackbar, SNACKBAR_DURATION_MS);
  useSnackbar.setState({ message });
  AccessibilityInfo.announceForAccessibility(
    message.onUndo ? `${message.text}. Undo is available.` : message.text,
  );
}

/** Runs the undo of the current message, once. */
export function undoLastAction(): void {
  const { message } = useSnackbar.getState();
  dismissSnackbar();
  message?.onUndo?.();
}

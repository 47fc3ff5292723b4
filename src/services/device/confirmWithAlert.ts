import { Alert } from 'react-native';

import type { ConfirmRequest } from '../dialogs';

export function confirmWithAlert(request: ConfirmRequest): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel = 'Cancel' } = request;
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

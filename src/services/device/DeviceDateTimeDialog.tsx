import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { toInstant, toLocalDate, toLocalTime } from '@/domain/dates';
import { useTheme } from '@/theme/ThemeProvider';

import type { DateTimeDialogProps } from '../dialogs';

/** Carries a time through the picker. No time zone changes its offset on this day. */
const TIME_REFERENCE_DATE = '2020-01-08';

function toPickerValue({ mode, value }: DateTimeDialogProps): Date {
  return mode === 'date' ? toInstant(value) : toInstant(TIME_REFERENCE_DATE, value);
}

function selectInstant({ mode, onSelect }: DateTimeDialogProps, instant: Date): void {
  onSelect(mode === 'date' ? toLocalDate(instant) : toLocalTime(instant));
}

function AndroidDialog(props: DateTimeDialogProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: props.mode,
      value: toPickerValue(props),
      onValueChange: (_, instant) => selectInstant(props, instant),
      onDismiss: props.onCancel,
    });
  });
  // The declarative component reopens the dialog on every render, which resets the selection.
  useEffect(() => openDialog(), []);
  return null;
}

function IosDialog(props: DateTimeDialogProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const [instant, setInstant] = useState(() => toPickerValue(props));
  return (
    <Sheet title={props.title} onClose={props.onCancel}>
      <DateTimePicker
        testID="date-time-picker"
        mode={props.mode}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        value={instant}
        onValueChange={(_, selectedInstant) => setInstant(selectedInstant)}
        themeVariant={colorScheme}
        accentColor={colors.action}
        style={styles.picker}
      />
      <Button label="Done" onPress={() => selectInstant(props, instant)} />
    </Sheet>
  );
}

export function DeviceDateTimeDialog(props: DateTimeDialogProps): ReactNode {
  return Platform.OS === 'android' ? <AndroidDialog {...props} /> : <IosDialog {...props} />;
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });

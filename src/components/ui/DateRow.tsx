import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import {
  formatRelativeDate,
  formatTime,
  toLocalTime,
  type LocalDate,
  type LocalTime,
} from '@/domain/dates';
import { useServices } from '@/hooks/useRuntime';
import { useToday } from '@/hooks/useToday';

import { TouchableRow } from './Touchable';
import { ValueRow } from './ValueRow';

interface DialogRowProps {
  label: string;
  mode: 'date' | 'time';
  value: string;
  valueText: string;
  onChange(value: string): void;
}

function DialogRow({ label, mode, value, valueText, onChange }: DialogRowProps): ReactNode {
  const { DateTimeDialog } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function openDialog(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectValue(selectedValue: string): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <TouchableRow accessibilityLabel={`${label}, ${valueText}`} onPress={openDialog}>
        <ValueRow label={label} value={valueText} isSelector />
      </TouchableRow>
      {isOpen && (
        <DateTimeDialog
          title={label}
          mode={mode}
          value={value}
          onSelect={selectValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface DateRowProps {
  label: string;
  value: LocalDate;
  onChange(value: LocalDate): void;
}

/** A row of a `RowCard` that opens the platform's date picker. */
export function DateRow(props: DateRowProps): ReactNode {
  const valueText = formatRelativeDate(props.value, useToday());
  return <DialogRow {...props} mode="date" valueText={valueText} />;
}

interface TimeRowProps {
  value: LocalTime | null;
  onChange(value: LocalTime): void;
}

/** A row of a `RowCard` that opens the platform's time picker. */
export function TimeRow({ value, onChange }: TimeRowProps): ReactNode {
  const { getNow } = useServices();
  return (
    <DialogRow
      label="Time"
      mode="time"
      value={value ?? toLocalTime(getNow())}
      valueText={value === null ? 'Not set' : formatTime(value)}
      onChange={onChange}
    />
  );
}

export interface ConfirmRequest {
  title: string;
  message: string;
  /** The label of the destructive button. */
  confirmLabel: string;
  cancelLabel?: string;
}

/** The dialog is open while it is mounted. */
export interface DateTimeDialogProps {
  title: string;
  mode: 'date' | 'time';
  /** A `LocalDate` or a `LocalTime`, according to `mode`. */
  value: string;
  onSelect(value: string): void;
  onCancel(): void;
}

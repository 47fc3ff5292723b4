export interface ChoiceOption<Value extends string> {
  value: Value;
  label: string;
}

/** The props of every control that selects one of several options. */
export interface ChoiceProps<Value extends string> {
  /** Names the control; only `SelectRow` also displays it. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

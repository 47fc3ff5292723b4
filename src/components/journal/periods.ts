/** The trailing periods that Trends and Export offer. A value is a number of days. */
export const PERIOD_OPTIONS = [
  { value: '7', label: '7 days' },
  { value: '30', label: '30 days' },
  { value: '90', label: '90 days' },
] as const;

export type Period = (typeof PERIOD_OPTIONS)[number]['value'];

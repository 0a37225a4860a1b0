export interface Option<Value> {
  value: Value;
  label: string;
}

/** Pairs each of `values` with its entry in `labels`. */
export function toOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): Option<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}

/** The props of a control that selects one of several options. */
export interface SingleSelectProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => unknown;
}

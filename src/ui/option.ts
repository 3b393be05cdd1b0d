/** One choice of a single-selection control. */
export interface Option<Value> {
  value: Value;
  label: string;
}

export interface SelectionProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface ChoiceProps<Value> {
  /** Names the group of options. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

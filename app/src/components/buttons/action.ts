import type {IconName} from '../basics/Icon';

export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => void;
  destructive?: boolean;
  /** Too rare to take room behind a swiped row. */
  menuOnly?: boolean;
}

export interface Option<Value> {
  value: Value;
  label: string;
  note?: string;
  icon?: IconName;
}

export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: Value) => void;
}

export interface PickerProps<Item> {
  visible: boolean;
  /** Called after a pick too. */
  onClose: () => void;
  onPick: (item: Item) => void;
  title?: string;
  /** A first row that picks nothing, such as "Walk-in" or "Any". */
  none?: {label: string; onPick: () => void};
}

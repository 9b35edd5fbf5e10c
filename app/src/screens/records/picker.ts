export interface PickerProps<Item> {
  visible: boolean;
  /** Called after a pick too. */
  onClose: () => void;
  onPick: (item: Item) => void;
  title?: string;
  /** A first row that picks nothing, such as "Walk-in" or "Any". */
  none?: {label: string; onPick: () => void};
}

export interface LocalPickerProps<Item> extends PickerProps<Item> {
  /** Offers to create one, to roles that may. On by default. */
  canCreate?: boolean;
  includeInactive?: boolean;
}

import {ListRow} from '../../components/lists/ListRow';
import type {PickerProps} from './picker';

type Props = Required<Pick<PickerProps<never>, 'none' | 'onClose'>>;

export function NoneRow({none, onClose}: Props) {
  return (
    <ListRow
      title={none.label}
      icon="remove-circle-outline"
      iconTone="muted"
      onPress={() => {
        none.onPick();
        onClose();
      }}
    />
  );
}

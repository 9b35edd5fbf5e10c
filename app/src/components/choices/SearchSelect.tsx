import {useState, type ReactElement} from 'react';
import type {FieldProps} from '../inputs/Field';
import {PickerField} from '../inputs/PickerField';
import {SearchField} from '../inputs/SearchField';
import {ListRow} from '../lists/ListRow';
import {PagedList} from '../lists/PagedList';
import {Sheet} from '../overlays/Sheet';

interface Search {
  placeholder: string;
  find(query: string): {value: string; title: string; subtitle: string}[];
  empty: ReactElement;
}

interface Props extends FieldProps {
  /** The present choice, in words. */
  chosen: string;
  placeholder?: string;
  search: Search;
  onChange: (value: string) => void;
}

/** A field with too many choices for a menu, which are searched in a sheet. */
export function SearchSelect({chosen, search, onChange, ...field}: Props) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <PickerField {...field} value={chosen} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={field.label} scroll={false} onClose={close}>
        <Choices
          {...search}
          onPick={value => {
            onChange(value);
            close();
          }}
        />
      </Sheet>
    </>
  );
}

function Choices({
  placeholder,
  find,
  empty,
  onPick,
}: Search & {onPick: Props['onChange']}) {
  const [query, setQuery] = useState('');
  return (
    <PagedList
      toolbar={
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={placeholder}
        />
      }
      items={find(query)}
      keyOf={choice => choice.value}
      renderItem={({value, ...row}) => (
        <ListRow {...row} onPress={() => onPick(value)} />
      )}
      empty={empty}
    />
  );
}

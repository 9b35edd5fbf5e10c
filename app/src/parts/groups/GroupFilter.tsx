import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FilterChip} from '../../components/choices/ChoiceFilter';
import {NO_GROUP} from '../../sync/search';
import {useProductGroups} from '../../sync/useProductGroups';
import {GroupPicker} from './GroupPicker';

export interface GroupChoice {
  value: string | undefined;
  onChange: (groupId: string | undefined) => void;
}

/** A chip that narrows a list to one group. A company with no groups sees nothing. */
export function GroupFilter({
  value,
  onChange,
  offersNone,
}: GroupChoice & {
  /** Also offers the products that are in no group. */
  offersNone?: boolean;
}) {
  const {t} = useTranslation();
  const {top, labelOf} = useProductGroups();
  const [open, setOpen] = useState(false);
  if (top.length === 0 && !value) return null;

  const none = {value: NO_GROUP, label: t('groups.noGroup')};
  return (
    <>
      <FilterChip
        title={t('groups.one')}
        chosen={value === NO_GROUP ? none.label : labelOf(value)}
        onPress={() => setOpen(true)}
      />
      <GroupPicker<string | undefined>
        visible={open}
        value={value}
        others={[
          {value: undefined, label: t('common.all')},
          ...(offersNone ? [none] : []),
        ]}
        onPick={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

import {useTranslation} from 'react-i18next';
import {ChipChoice} from '../../../components/choices/ChipChoice';

export type Part = 'goods' | 'cash';

interface Props {
  value: Part;
  /** What the part after the goods is called. */
  second: string;
  onChange: (part: Part) => void;
}

export function PartChips({value, second, onChange}: Props) {
  const {t} = useTranslation();
  return (
    <ChipChoice<Part>
      label={t('settleVan.part')}
      options={[
        {value: 'goods', label: t('settleVan.goods')},
        {value: 'cash', label: second},
      ]}
      value={value}
      onChange={onChange}
    />
  );
}

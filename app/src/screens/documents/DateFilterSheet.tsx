import {periodOf, PRESETS, type Period} from '@stockslip/core/reports/periods';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/buttons/Button';
import {Chip} from '../../components/choices/Chip';
import {DateField} from '../../components/inputs/DateField';
import {Sheet} from '../../components/overlays/Sheet';
import {useToday} from '../../hooks/useToday';

interface Props {
  visible: boolean;
  title: string;
  /** Either end may be left open. */
  value: Partial<Period>;
  onChange: (dates: Partial<Period>) => void;
  onClose: () => void;
}

export function DateFilterSheet({
  value: {from, to},
  onChange,
  ...sheet
}: Props) {
  const {t} = useTranslation();
  const today = useToday();

  const shortcuts = [
    {label: t('common.all'), from: undefined, to: undefined},
    ...PRESETS.map(preset => ({
      label: t(`reports.presets.${preset}`),
      ...periodOf(preset, today),
    })),
  ];

  return (
    <Sheet
      {...sheet}
      footer={<Button label={t('common.done')} onPress={sheet.onClose} />}
    >
      <View className="flex-row flex-wrap gap-x-2">
        {shortcuts.map(({label, ...dates}) => (
          <Chip
            key={label}
            label={label}
            selected={dates.from === from && dates.to === to}
            onPress={() => {
              sheet.onClose();
              onChange(dates);
            }}
          />
        ))}
      </View>
      <DateField
        label={t('reports.from')}
        value={from}
        max={to}
        onChange={day => onChange({from: day, to})}
      />
      <DateField
        label={t('reports.to')}
        value={to}
        min={from}
        onChange={day => onChange({from, to: day})}
      />
    </Sheet>
  );
}

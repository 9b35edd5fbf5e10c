import {
  LABEL_SHEET_NAMES,
  labelSheets,
  labelsOn,
  type LabelSheetName,
} from '@stockslip/core/productLabels/sheets';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SettingsRow} from '../../../components/cards/SettingsRow';
import {RadioGroup} from '../../../components/choices/RadioGroup';
import {Sheet} from '../../../components/overlays/Sheet';
import {useFormat} from '../../../hooks/useFormat';

interface Props {
  value: LabelSheetName;
  onChange: (name: LabelSheetName) => void;
}

/** The kind of label sheet that is in the printer. A tap offers the others. */
export function LabelSheetRow({value, onChange}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const [choosing, setChoosing] = useState(false);
  const millimetres = (length: number) => format.qty(length.toFixed(1));

  function optionOf(name: LabelSheetName) {
    const sheet = labelSheets[name];
    return {
      value: name,
      label: t('labels.sheetName', {
        paper: t(`labels.papers.${sheet.paper}`),
        labels: labelsOn(sheet),
      }),
      note: t('labels.sheetSize', {
        width: millimetres(sheet.width),
        height: millimetres(sheet.height),
        name,
      }),
    };
  }
  const {label, note} = optionOf(value);

  return (
    <>
      <View className="-mx-3.5 -my-2.5">
        <SettingsRow
          icon="grid-outline"
          label={label}
          value={note}
          onPress={() => setChoosing(true)}
        />
      </View>
      <Sheet
        visible={choosing}
        title={t('labels.onto.sheets')}
        onClose={() => setChoosing(false)}
      >
        <RadioGroup
          label={t('labels.onto.sheets')}
          options={LABEL_SHEET_NAMES.map(optionOf)}
          value={value}
          onChange={name => {
            onChange(name);
            setChoosing(false);
          }}
        />
      </Sheet>
    </>
  );
}

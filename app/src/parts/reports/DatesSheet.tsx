import type {Period} from '@stockslip/core/reports/periods';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {DateField} from '../../components/inputs/DateField';
import {Sheet} from '../../components/overlays/Sheet';

interface Props {
  visible: boolean;
  period: Period;
  oneDay?: boolean;
  onChoose: (period: Period) => void;
  onClose: () => void;
}

/** Moving one end past the other takes the other along, so a range is never reversed. */
export function DatesSheet({
  visible,
  period,
  oneDay,
  onChoose,
  onClose,
}: Props) {
  const {t} = useTranslation();
  const [edited, setEdited] = useState<Period>();
  const {from, to} = edited ?? period;

  function close() {
    setEdited(undefined);
    onClose();
  }

  function show() {
    onChoose({from, to});
    close();
  }

  return (
    <Sheet
      visible={visible}
      title={t('reports.dates')}
      onClose={close}
      footer={<Button label={t('reports.show')} onPress={show} />}
    >
      {!oneDay && (
        <DateField
          label={t('reports.from')}
          value={from}
          onChange={day => setEdited({from: day, to: day > to ? day : to})}
        />
      )}
      <DateField
        label={t(oneDay ? 'reports.atEndOf' : 'reports.to')}
        value={to}
        onChange={day =>
          setEdited({from: oneDay || day < from ? day : from, to: day})
        }
      />
    </Sheet>
  );
}

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {Badge} from '../../components/basics/Badge';
import {Text} from '../../components/basics/Text';
import {Notice} from '../../components/feedback/Notice';
import {ListRow} from '../../components/lists/ListRow';
import {Sheet} from '../../components/overlays/Sheet';
import type {BrowserPrinters, Printer} from '../../devices/printer';
import {usePrintSettings} from '../../features/printSettings/usePrintSettings';
import {useChooser} from '../../printing/useChooser';
import {useColors} from '../../theme/useColors';
import {LINK_ICONS} from './linkIcons';

interface Props {
  printers: BrowserPrinters;
  onClose: () => void;
}

/** The ways that this browser has to print. All but the dialog lead to the browser's own chooser. */
export function BrowserPrinterPicker({printers, onClose}: Props) {
  const {t} = useTranslation();
  const colors = useColors();
  const [{printer: current}, change] = usePrintSettings();
  const choose = useChooser();
  const [choosing, setChoosing] = useState<Printer['link']>();
  const [problem, setProblem] = useState<string>();

  function chooseDialog() {
    if (choosing) return;
    change({printer: null});
    printers.release();
    onClose();
  }

  async function choosePrinter(link: Printer['link']) {
    if (choosing) return;
    setChoosing(link);
    const outcome = await choose(printers, link);
    setChoosing(undefined);
    setProblem(outcome.problem);
    if (outcome.printer) onClose();
  }

  const inUse = <Badge label={t('print.inUse')} tone="good" />;

  return (
    <Sheet visible title={t('print.choose')} onClose={onClose}>
      {problem ? <Notice tone="bad" message={problem} /> : null}
      <ListRow
        icon="print-outline"
        title={t('print.dialog')}
        subtitle={t('print.suits.dialog')}
        badge={!current && inUse}
        onPress={chooseDialog}
      />
      {printers.links.map(link => (
        <ListRow
          key={link}
          icon={LINK_ICONS[link]}
          title={t('print.printerOn', {link: t(`print.links.${link}`)})}
          subtitle={t(`print.suits.${link}`)}
          badge={link === current?.link && inUse}
          trailing={
            link === choosing && (
              <ActivityIndicator aria-hidden color={colors.accent} />
            )
          }
          chevron={!choosing}
          onPress={() => choosePrinter(link)}
        />
      ))}
      {printers.links.length === 0 && (
        <Text variant="caption" className="px-1">
          {t('print.dialogOnly')}
        </Text>
      )}
    </Sheet>
  );
}

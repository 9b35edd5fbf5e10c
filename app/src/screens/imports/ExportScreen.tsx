import {EXPORTS, type ExportName} from '@stockslip/core/imports/fields';
import {exportFileName} from '@stockslip/core/imports/wording';
import {
  MIME_TYPES,
  SHEET_FORMATS,
  type SheetFormat,
} from '@stockslip/core/reports/sheet';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {Icon, type IconName} from '../../components/basics/Icon';
import {Text} from '../../components/basics/Text';
import {SettingsGroup} from '../../components/cards/SettingsGroup';
import {ChipChoice} from '../../components/choices/ChipChoice';
import {ListRow} from '../../components/lists/ListRow';
import {Screen} from '../../components/screen/Screen';
import {useDevices} from '../../devices/useDevices';
import {useAttempt} from '../../hooks/useAttempt';
import {useFormat} from '../../hooks/useFormat';
import {useLanguage} from '../../hooks/useLanguage';
import {useToday} from '../../hooks/useToday';
import {request} from '../../services/api';
import {useAppDispatch} from '../../store/hooks';
import {useColors} from '../../theme/useColors';

const ICONS: Record<ExportName, IconName> = {
  products: 'pricetags-outline',
  stock: 'cube-outline',
  partners: 'people-outline',
  cards: 'card-outline',
  documents: 'documents-outline',
};

export function ExportScreen() {
  const {t} = useTranslation();
  const {sharing} = useDevices();
  const attempt = useAttempt();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const decimalSign = useFormat().decimalSign === ',' ? ',' : '.';
  const today = useToday();
  const [format, setFormat] = useState<SheetFormat>('xlsx');
  const [preparing, setPreparing] = useState<ExportName>();

  async function share(name: ExportName) {
    // A phone shows one share sheet at a time.
    if (preparing) return;
    setPreparing(name);
    await attempt(async () =>
      sharing.shareFile({
        name: exportFileName(name, today, language, format),
        mimeType: MIME_TYPES[format],
        bytes: await dispatch(
          request('exportAll', {
            params: {name},
            query: {format, language, decimalSign},
          }),
        ),
      }),
    );
    setPreparing(undefined);
  }

  return (
    <Screen title={t('imports.export.title')}>
      <ChipChoice
        label={t('imports.export.format')}
        options={SHEET_FORMATS.map(value => ({
          value,
          label: t(`imports.export.${value}`),
        }))}
        value={format}
        onChange={setFormat}
      />
      <SettingsGroup>
        {EXPORTS.map(name => (
          <ListRow
            key={name}
            bare
            icon={ICONS[name]}
            title={t(`imports.exports.${name}`)}
            subtitle={t(
              `imports.export.${preparing === name ? 'preparing' : name}`,
            )}
            trailing={
              preparing === name ? (
                <ActivityIndicator aria-hidden color={colors.accent} />
              ) : (
                <Icon name="share-outline" tone="accent" />
              )
            }
            onPress={() => share(name)}
          />
        ))}
      </SettingsGroup>
      <Text variant="caption" className="px-1">
        {t('imports.export.hint')}
      </Text>
    </Screen>
  );
}

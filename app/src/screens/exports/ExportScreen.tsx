import type {SheetOptions} from '@stockslip/core/api/sheetQuery';
import {EXPORTS, type ExportName} from '@stockslip/core/imports/fields';
import {datedFileName} from '@stockslip/core/reports/datedExport';
import {
  ACCOUNTING_PRESETS,
  periodOf,
  type Period,
} from '@stockslip/core/reports/periods';
import {SHEET_FORMATS, type SheetFormat} from '@stockslip/core/reports/sheet';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {Icon, type IconName} from '../../components/basics/Icon';
import {Text} from '../../components/basics/Text';
import {Section} from '../../components/cards/Section';
import {SettingsGroup} from '../../components/cards/SettingsGroup';
import {ChipChoice} from '../../components/choices/ChipChoice';
import {ListRow} from '../../components/lists/ListRow';
import {Columns} from '../../components/screen/Columns';
import {Screen} from '../../components/screen/Screen';
import {useAttempt} from '../../hooks/useAttempt';
import {usePermissions} from '../../hooks/usePermissions';
import {useSession} from '../../hooks/useSession';
import {useToday} from '../../hooks/useToday';
import type {ScreenProps} from '../../navigation/types';
import {useHasPriceLists} from '../../parts/priceLists/useNamedLists';
import {DatesChip} from '../../parts/reports/DatesChip';
import {useShareSpreadsheet} from '../../parts/reports/useShareSpreadsheet';
import {request} from '../../services/api';
import {useAppDispatch} from '../../store/hooks';
import {useColors} from '../../theme/useColors';

type Exported = ExportName | 'journal' | 'orders';
type Dates = (typeof ACCOUNTING_PRESETS)[number] | Period | 'all';

const RECORDS = EXPORTS.filter(name => name !== 'documents');

const ICONS: Record<Exported, IconName> = {
  products: 'pricetags-outline',
  stock: 'cube-outline',
  partners: 'people-outline',
  cards: 'card-outline',
  prices: 'pricetag-outline',
  documents: 'documents-outline',
  journal: 'book-outline',
  orders: 'clipboard-outline',
};

export function ExportScreen({navigation, route}: ScreenProps<'Export'>) {
  const {t} = useTranslation();
  const shareSpreadsheet = useShareSpreadsheet();
  const attempt = useAttempt();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const today = useToday();
  const [format, setFormat] = useState<SheetFormat>('xlsx');
  const {can} = usePermissions();
  const {usesOrders} = useSession().company;
  const hasPriceLists = useHasPriceLists();
  const records = RECORDS.filter(name => name !== 'prices' || hasPriceLists);
  const {from, to = today} = route.params ?? {};
  const [dates, setDates] = useState<Dates>(
    from && from <= to ? {from, to} : 'all',
  );
  const [preparing, setPreparing] = useState<Exported>();

  const isChosen = typeof dates === 'object';
  const period =
    dates === 'all' ? undefined : isChosen ? dates : periodOf(dates, today);
  const titleOf = (name: Exported) =>
    t(
      name === 'journal' || name === 'orders'
        ? `${name}.title`
        : `imports.exports.${name}`,
    );
  const aboutOf = (name: Exported) =>
    t(
      name === 'journal' || name === 'orders'
        ? `${name}.about`
        : `imports.export.${name}`,
    );

  function download(name: Exported, query: SheetOptions) {
    const dated = {query: {...query, ...period}};
    if (name === 'journal') return dispatch(request('exportJournal', dated));
    if (name === 'orders') return dispatch(request('exportOrders', dated));
    if (name === 'documents')
      return dispatch(request('exportDocuments', dated));
    return dispatch(request('exportAll', {params: {name}, query}));
  }

  async function share(name: Exported, covered?: Period) {
    // A phone shows one share sheet at a time.
    if (preparing) return;
    setPreparing(name);
    await attempt(() =>
      shareSpreadsheet(
        format,
        options => download(name, options),
        () => datedFileName(titleOf(name), {...covered, format}, today),
      ),
    );
    setPreparing(undefined);
  }

  const row = (name: Exported, covered?: Period) => (
    <ListRow
      key={name}
      bare
      icon={ICONS[name]}
      title={titleOf(name)}
      subtitle={
        preparing === name ? t('imports.export.preparing') : aboutOf(name)
      }
      trailing={
        preparing === name ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Icon name="share-outline" tone="accent" />
        )
      }
      onPress={() => share(name, covered)}
    />
  );

  return (
    <Screen
      title={t('imports.export.title')}
      span={can('seeEverything') ? 'page' : 'column'}
    >
      <ChipChoice
        label={t('imports.export.format')}
        options={SHEET_FORMATS.map(value => ({
          value,
          label: t(`imports.export.${value}`),
        }))}
        value={format}
        onChange={setFormat}
      />
      <Columns>
        {can('seeEverything') && (
          <>
            <SettingsGroup>{records.map(name => row(name))}</SettingsGroup>
            <Text variant="caption" className="px-1">
              {t('imports.export.hint')}
            </Text>
          </>
        )}
        <Section title={t('journal.forAccountant')}>
          <ChipChoice
            label={t('reports.period')}
            options={[
              {value: 'all' as const, label: t('journal.allDates')},
              ...ACCOUNTING_PRESETS.map(value => ({
                value,
                label: t(`reports.presets.${value}`),
              })),
            ]}
            value={isChosen ? undefined : dates}
            onChange={value => value && setDates(value)}
          >
            <DatesChip
              period={period ?? periodOf('thisYear', today)}
              label={period ? undefined : t('reports.dates')}
              selected={isChosen}
              onChoose={setDates}
            />
          </ChipChoice>
          <SettingsGroup>
            {row('documents', period)}
            {usesOrders && row('orders', period)}
            {row('journal', period)}
            <ListRow
              bare
              chevron
              icon="create-outline"
              title={t('journal.accounts')}
              subtitle={t('journal.accountsNote')}
              onPress={() => navigation.navigate('JournalAccounts')}
            />
          </SettingsGroup>
        </Section>
      </Columns>
    </Screen>
  );
}

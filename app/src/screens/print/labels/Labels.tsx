import {paperOf} from '@stockslip/core/company/company';
import {LABEL_PRICES, MOST_LABELS} from '@stockslip/core/productLabels/label';
import {
  labelSheets,
  labelsOn,
  USUAL_SHEET,
} from '@stockslip/core/productLabels/sheets';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../../components/buttons/action';
import {Button} from '../../../components/buttons/Button';
import {Section} from '../../../components/cards/Section';
import {ChipChoice} from '../../../components/choices/ChipChoice';
import {Notice} from '../../../components/feedback/Notice';
import {PagedList} from '../../../components/lists/PagedList';
import {Screen} from '../../../components/screen/Screen';
import {EmptyState} from '../../../components/states/EmptyState';
import {usePrintSettings} from '../../../features/printSettings/usePrintSettings';
import {usePermissions} from '../../../hooks/usePermissions';
import {useSession} from '../../../hooks/useSession';
import {ProductPicker} from '../../../parts/products/ProductPicker';
import {CopyAge} from '../../../parts/records/CopyAge';
import {usePageSetup} from '../../../printing/usePageSetup';
import {usePull} from '../../../sync/useSync';
import {PrinterRow} from '../PrinterRow';
import {LabelCard} from './LabelCard';
import {LabelSheetRow} from './LabelSheetRow';
import {NumberSheet, type AskedNumber} from './NumberSheet';
import {RollPreview} from './RollPreview';
import {SheetPreview} from './SheetPreview';
import {useLabelJobs} from './useLabelJobs';
import {useLabelRows, type Wanted} from './useLabelRows';

export function Labels({atFirst}: {atFirst: Wanted[]}) {
  const {t} = useTranslation();
  const {can} = usePermissions();
  const {company} = useSession();
  const pageSetup = usePageSetup();
  const pull = usePull();
  const [{labelsOnSheets, labelSheet, labelPrice}, remember] =
    usePrintSettings();
  const {rows, error, change, add, oneOfEach} = useLabelRows(atFirst);
  const [previewed, setPreviewed] = useState(0);
  const [start, setStart] = useState(1);
  const [typing, setTyping] = useState<AskedNumber>();
  const [adding, setAdding] = useState(false);

  const toPrint = rows?.filter(({copies}) => copies > 0) ?? [];
  const jobs = useLabelJobs(toPrint, labelPrice);
  const {count, withoutBarcode} = jobs;
  const shown = rows?.find(({index}) => index === previewed) ?? rows?.[0];
  const sheetName = labelSheet ?? USUAL_SHEET[paperOf(company)];
  const sheet = labelSheets[sheetName];
  const addProduct: Action = {
    label: t('labels.add'),
    icon: 'add',
    onPress: () => setAdding(true),
  };
  const mainButton = {
    busy: jobs.busy,
    disabled: count === 0 || count > MOST_LABELS,
    chord: 'Ctrl+P',
  };

  const header = shown && (
    <>
      <CopyAge />
      <ChipChoice
        label={t('labels.printOn')}
        options={[
          {value: false, label: t('labels.onto.roll'), icon: 'receipt-outline'},
          {value: true, label: t('labels.onto.sheets'), icon: 'grid-outline'},
        ]}
        value={labelsOnSheets}
        onChange={value => remember({labelsOnSheets: value})}
      />
      {labelsOnSheets ? (
        <SheetPreview
          sheet={sheet}
          start={start}
          labels={count}
          onStart={setStart}
          onTypeStart={() =>
            setTyping({
              title: t('labels.onto.sheets'),
              label: t('labels.start'),
              value: start,
              least: 1,
              most: labelsOn(sheet),
              onChange: setStart,
            })
          }
        />
      ) : (
        <RollPreview page={jobs.pageOf(shown, pageSetup)} />
      )}
      <ChipChoice
        label={t('labels.price')}
        options={LABEL_PRICES.map(value => ({
          value,
          label: t(`labels.prices.${value}`),
        }))}
        value={labelPrice}
        onChange={value => remember({labelPrice: value})}
      />
      {withoutBarcode > 0 && (
        <Notice
          tone="caution"
          message={t('labels.withoutBarcode', {count: withoutBarcode})}
          action={
            can('editProducts')
              ? {
                  label: t('labels.give', {count: withoutBarcode}),
                  onPress: jobs.giveBarcodes,
                }
              : undefined
          }
        />
      )}
      {count > MOST_LABELS && (
        <Notice tone="bad" message={t('labels.tooMany', {most: MOST_LABELS})} />
      )}
      <Section
        title={t('common.places.Products')}
        action={
          count > toPrint.length
            ? {label: t('labels.oneOfEach'), onPress: oneOfEach}
            : undefined
        }
      />
    </>
  );

  const footer = labelsOnSheets ? (
    <>
      <LabelSheetRow
        value={sheetName}
        onChange={name => {
          remember({labelSheet: name});
          setStart(1);
        }}
      />
      <Button
        {...mainButton}
        label={t('labels.makePdf', {count})}
        icon="document-text-outline"
        onPress={() => jobs.makePdf({sheet: sheetName, start})}
      />
    </>
  ) : (
    <>
      <PrinterRow />
      <Button
        {...mainButton}
        label={t('labels.print', {count})}
        icon="print-outline"
        onPress={jobs.print}
      />
    </>
  );

  return (
    <Screen
      title={t('labels.title')}
      scroll={false}
      span={shown ? 'split' : 'column'}
      footer={shown && footer}
    >
      <PagedList
        items={rows}
        error={error}
        onRefresh={pull}
        header={header}
        keyOf={({index}) => String(index)}
        renderItem={row => (
          <LabelCard
            row={row}
            label={jobs.labelOf(row)}
            onChange={changes => {
              change(row.index, changes);
              setPreviewed(row.index);
            }}
            onPreview={() => setPreviewed(row.index)}
            onTypeCopies={() =>
              setTyping({
                title: row.product.name,
                label: t('labels.title'),
                value: row.copies,
                least: 0,
                most: MOST_LABELS,
                onChange: copies => change(row.index, {copies}),
              })
            }
          />
        )}
        footer={shown && <Button {...addProduct} variant="secondary" />}
        empty={
          <EmptyState
            icon="pricetag-outline"
            title={t('labels.none')}
            message={t('labels.about')}
            actions={[addProduct]}
          />
        }
      />
      <ProductPicker
        visible={adding}
        onClose={() => setAdding(false)}
        onPick={product => setPreviewed(add(product))}
      />
      {typing && (
        <NumberSheet {...typing} onClose={() => setTyping(undefined)} />
      )}
    </Screen>
  );
}

import type {LabelsWanted} from '@stockslip/core/api/labels';
import {printoutWords} from '@stockslip/core/printouts/wording';
import {
  productLabel,
  type LabelPrice,
} from '@stockslip/core/productLabels/label';
import {labelPage} from '@stockslip/core/productLabels/labelPage';
import {taxNameOf} from '@stockslip/core/company/tax';
import type {PageSetup} from '@stockslip/core/slips/layout';
import type {Language} from '@stockslip/core/text/languages';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../../components/feedback/useConfirm';
import {useToast} from '../../../components/feedback/useToast';
import {useAttempt} from '../../../hooks/useAttempt';
import {useFormat} from '../../../hooks/useFormat';
import {useLanguage} from '../../../hooks/useLanguage';
import {useSession} from '../../../hooks/useSession';
import {useSharePdf} from '../../../parts/pdf/usePdfActions';
import {usePrint} from '../../../printing/usePrint';
import {usePrintsByDialog} from '../../../printing/usePrintsByDialog';
import {request} from '../../../services/api';
import {useAppDispatch} from '../../../store/hooks';
import {usePull} from '../../../sync/useSync';
import type {LabelRow} from './useLabelRows';

/** A slip printer cannot be stopped from here, so more than this many are asked about first. */
const MANY = 50;

const itemOf = ({product, pack}: LabelRow) => ({
  productId: product.id,
  unit: pack.unit,
});

/** What can be done with the rows that are to be printed. */
export function useLabelJobs(rows: LabelRow[], price: LabelPrice) {
  const {t} = useTranslation();
  const {company} = useSession();
  const {printPages, busy: printing} = usePrint('labels');
  const attempt = useAttempt();
  const byDialog = usePrintsByDialog();
  const pull = usePull();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const format = useFormat();
  const appLanguage = useLanguage();
  const sharePdf = useSharePdf();
  const toast = useToast();
  const [working, setWorking] = useState(false);

  const count = rows.reduce((all, {copies}) => all + copies, 0);
  const bare = rows.filter(({pack}) => !pack.barcode);

  const labelOf = (
    {product, pack}: LabelRow,
    language: Language = appLanguage,
  ) =>
    productLabel(product, pack, price, {
      company,
      language,
      format,
      taxName: taxNameOf(company, language),
    });
  const pageOf = (row: LabelRow, setup: PageSetup) =>
    labelPage(labelOf(row, setup.language), setup);

  async function whileBusy(work: () => Promise<unknown>) {
    if (working) return;
    setWorking(true);
    await attempt(work);
    setWorking(false);
  }

  async function print() {
    const agreed =
      count <= MANY ||
      byDialog ||
      (await confirm({
        title: t('labels.manyTitle', {labels: count}),
        message: t('labels.manyMessage'),
        confirmLabel: t('common.print'),
      }));
    if (agreed)
      await printPages(setup =>
        rows.flatMap(row => Array(row.copies).fill(pageOf(row, setup))),
      );
  }

  const makePdf = (where: Pick<LabelsWanted, 'sheet' | 'start'>) =>
    whileBusy(() =>
      sharePdf(`${printoutWords[appLanguage].labels}.pdf`, options =>
        request('makeLabelsPdf', {
          body: {
            ...options,
            ...where,
            price,
            items: rows.map(row => ({...itemOf(row), copies: row.copies})),
          },
        }),
      ),
    );

  const giveBarcodes = () =>
    whileBusy(async () => {
      await dispatch(
        request('giveBarcodes', {body: {items: bare.map(itemOf)}}),
      );
      await pull();
      toast({message: t('labels.given', {count: bare.length}), tone: 'good'});
    });

  return {
    count,
    withoutBarcode: bare.length,
    busy: printing || working,
    labelOf,
    pageOf,
    print,
    makePdf,
    giveBarcodes,
  };
}

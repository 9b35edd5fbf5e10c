import type {Product} from '@stockslip/core/records/schemas';
import {barcodeToStore} from '@stockslip/core/scales/labels';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../hooks/useSession';
import {useCatalogue} from '../../sync/useCatalogue';
import {ACCEPTED, type ScanReply} from '../scanning/scanReply';
import {ScanSearchField} from '../scanning/ScanSearchField';

interface Props {
  value: string;
  onChangeText: (text: string) => void;
  onFound: (product: Product) => void;
  /** Offered when no product has a scanned barcode. */
  onCreate?: (barcode: string) => void;
}

export function ProductSearchField({onFound, onCreate, ...field}: Props) {
  const {t} = useTranslation();
  const catalogue = useCatalogue();
  const {scaleLabels} = useSession().company;

  async function lookUp(code: string): Promise<ScanReply> {
    const barcode = barcodeToStore(code, scaleLabels);
    const match =
      (await catalogue.findByCode(code)) ??
      (await catalogue.findByCode(barcode));
    if (match) {
      onFound(match.product);
      return {outcome: 'accepted', message: match.product.name};
    }
    // The return key sends typed search words here too, so this may not be a barcode.
    const similar = await catalogue.searchProducts(
      {q: code, active: 'any'},
      {limit: 1},
    );
    if (similar.length > 0) {
      field.onChangeText(code);
      return ACCEPTED;
    }
    return {
      outcome: 'refused',
      message: t('products.unknownCode', {code}),
      action: onCreate && {
        label: t('common.create'),
        onPress: () => onCreate(barcode),
      },
    };
  }

  return (
    <ScanSearchField
      {...field}
      placeholder={t('products.search')}
      onScan={lookUp}
    />
  );
}

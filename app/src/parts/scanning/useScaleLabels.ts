import {basePack} from '@stockslip/core/records/packs';
import type {Pack, Product} from '@stockslip/core/records/schemas';
import {
  barcodeToStore,
  readScaleLabel,
  splitLabel,
  type Weighed,
} from '@stockslip/core/scales/labels';
import {useTranslation} from 'react-i18next';
import {usePermissions} from '../../hooks/usePermissions';
import {useSession} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {useCatalogue} from '../../sync/useCatalogue';
import type {ScanReply} from './scanReply';

type OnLabel = (
  product: Product,
  pack: Pack,
  weighed: Weighed,
) => ScanReply | Promise<ScanReply>;

export function useScaleLabels() {
  'use memo';
  const {t} = useTranslation();
  const catalogue = useCatalogue();
  const navigation = useAppNavigation();
  const {can} = usePermissions();
  const kind = useSession().company.scaleLabels;

  /** Tries a code that matched no product as a scale's label. Returns nothing unless the label's product is known. */
  async function readLabel(
    code: string,
    onLabel: OnLabel,
  ): Promise<ScanReply | undefined> {
    const label = splitLabel(code);
    if (!label) return undefined;
    const found = await catalogue.findByCode(label.barcode);
    if (!found) return undefined;
    const {product} = found;
    const {name} = product;

    if (kind === 'none') {
      if (!can('manageCompany'))
        return {
          outcome: 'refused',
          message: t('scanning.scale.askOwner', {name}),
        };
      return {
        outcome: 'refused',
        message: t('scanning.scale.notSetUp', {name}),
        action: {
          label: t('scanning.scale.setUp'),
          onPress: () => navigation.navigate('ScaleLabels'),
        },
      };
    }
    const pack = found.pack ?? basePack(product);
    const weighed = readScaleLabel(label.figure, kind, product, pack);
    return weighed
      ? onLabel(product, pack, weighed)
      : {outcome: 'refused', message: t('scanning.scale.noPrice', {name})};
  }

  return {
    readLabel,
    barcodeToKeep: (code: string) => barcodeToStore(code, kind),
  };
}

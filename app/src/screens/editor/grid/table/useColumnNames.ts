import {isCount} from '@stockslip/core/drafts/lines';
import {useTranslation} from 'react-i18next';
import {checkoutWords} from '../../checkout/checkoutWords';
import {useEditorTools} from '../../editorContext';
import type {Column} from '../typing/state';

export function useColumnNames() {
  'use memo';
  const {t} = useTranslation();
  const {type} = useEditorTools();
  return (column: Column) => {
    if (column === 'paid') return t(`${checkoutWords(type)}.field`);
    if (column === 'expiresOn' || column === 'lot')
      return t(`batches.${column}`);
    const counted = column === 'qty' && isCount(type);
    return t(`editor.fields.${counted ? 'counted' : column}`);
  };
}

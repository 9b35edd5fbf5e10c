import type {BulkPreview} from '@stockslip/core/api/bulk';
import {useTranslation} from 'react-i18next';
import {Section} from '../../components/cards/Section';
import {Notice} from '../../components/feedback/Notice';
import {someNames} from '../../hooks/someNames';
import {useCount} from '../../hooks/useCount';

/** How many of the chosen products will change, and why others will not. */
export function PreviewNotes({
  preview,
  chosen,
}: {
  preview: BulkPreview;
  chosen: number;
}) {
  const {t} = useTranslation();
  const counted = useCount();
  const {products, underCost} = preview;
  return (
    <>
      {(['noCost', 'noPrice'] as const).map(
        why =>
          preview[why].length > 0 && (
            <Notice
              key={why}
              message={t(`bulk.${why}`, {
                ...counted(preview[why].length),
                names: someNames(preview[why]),
              })}
            />
          ),
      )}
      {underCost > 0 && (
        <Notice
          tone="caution"
          message={t('bulk.underCost', counted(underCost))}
        />
      )}
      {products.length > 0 && (
        <Section
          title={t('bulk.summary', {
            ...counted(products.length),
            of: counted(chosen).n,
          })}
        />
      )}
    </>
  );
}

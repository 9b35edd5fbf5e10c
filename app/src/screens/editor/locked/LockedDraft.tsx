import {documentTypes} from '@stockslip/core/documents/types';
import {isLocked, type Draft} from '@stockslip/core/drafts/draft';
import {amountOn, draftFigures} from '@stockslip/core/drafts/figures';
import {isPriced} from '@stockslip/core/drafts/prices';
import {nameWithSpec} from '@stockslip/core/slips/lineBlocks';
import {slipReference} from '@stockslip/core/waiting/reference';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {ButtonRow} from '../../../components/buttons/ButtonRow';
import {DetailRow} from '../../../components/cards/DetailRow';
import {Notice} from '../../../components/feedback/Notice';
import {useConfirm} from '../../../components/feedback/useConfirm';
import {ListRow} from '../../../components/lists/ListRow';
import {PagedList} from '../../../components/lists/PagedList';
import {Screen} from '../../../components/screen/Screen';
import {useFormat} from '../../../hooks/useFormat';
import {useRefusalText} from '../../../parts/drafts/useOutcomeText';
import {useStockText} from '../../../parts/stock/useStockText';
import {useDateWarning} from '../header/useDateWarning';
import {useLineName} from '../money/useLineName';
import {useDraftCommands} from '../useDraftCommands';
import type {Sending} from '../useSending';

interface Props {
  draft: Draft;
  sending: Sending;
  /** Given where only its slip stands in the way of changing it. */
  onChange?: () => void;
}

/** A draft that can be read but not changed: another phone has it, the server might, a customer may hold its slip, or the user may not post it. */
export function LockedDraft({draft, sending, onChange}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {withUnit} = useStockText();
  const nameOf = useLineName(draft);
  const commands = useDraftCommands(draft.id, draft.type, sending);
  const {print, post, handOver, remove} = commands;
  const {lines, total} = useMemo(() => draftFigures(draft), [draft]);
  const {type, partner, handedOver} = draft;
  const reference = slipReference(draft.id);
  const confirm = useConfirm();
  const refusalText = useRefusalText();
  const dateWarning = useDateWarning(draft);
  // The date's warning says the same while the books are closed, and goes when they are reopened.
  const refusal =
    onChange && draft.refusal?.code === 'period_locked' ? null : draft.refusal;

  async function askToChange() {
    const agreed = await confirm({
      title: t('waiting.change.title', {reference}),
      message: t('waiting.change.message'),
      confirmLabel: t('waiting.change.action'),
    });
    if (agreed) onChange?.();
  }

  const withSlipOut = onChange && {
    notice: t('waiting.slipOut', {reference}),
    main: post,
    menu: [handOver, remove],
  };
  const otherwise = isLocked(draft)
    ? {
        notice: t(handedOver ? 'editor.handedOver' : 'editor.unanswered'),
        main: handedOver ? {...handOver, label: t('editor.getBack')} : post,
        menu: [remove],
      }
    : {
        ...commands,
        notice: t(
          documentTypes[type].inspectable
            ? 'handover.inspectOnly'
            : 'handover.readOnly',
        ),
      };
  const {notice, main, menu} = withSlipOut ?? otherwise;

  return (
    <Screen
      title={commands.title}
      menu={menu}
      scroll={false}
      footer={
        <>
          {documentTypes[type].money && (
            <DetailRow
              strong
              label={t('common.total')}
              value={format.money(total)}
            />
          )}
          <ButtonRow>
            <Button {...print} variant="secondary" />
            <Button {...main} busy={sending.busy} />
          </ButtonRow>
        </>
      }
    >
      <PagedList
        readOnly
        items={[...lines, ...draft.moneyLines]}
        keyOf={line => line.id}
        header={
          <>
            <Notice
              tone={isLocked(draft) ? 'caution' : undefined}
              message={notice}
              action={
                onChange && {
                  label: t('waiting.change.action'),
                  onPress: askToChange,
                }
              }
            />
            {onChange && dateWarning ? (
              <Notice tone="caution" message={dateWarning} />
            ) : null}
            {refusal && (
              <Notice
                tone="bad"
                message={refusalText({draft, error: refusal})}
              />
            )}
            {partner && <ListRow icon="person-outline" title={partner.name} />}
          </>
        }
        empty={null}
        renderItem={line =>
          'productId' in line ? (
            <ListRow
              title={nameWithSpec(line)}
              subtitle={withUnit(line.qty, line.unit)}
              value={
                isPriced(type)
                  ? format.amount(amountOn(draft, line))
                  : undefined
              }
            />
          ) : (
            <ListRow title={nameOf(line)} value={format.amount(line.amount)} />
          )
        }
      />
    </Screen>
  );
}

import {shiftDay, type Day} from '@stockslip/core/dates/calendar';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconTile} from '../../components/basics/IconTile';
import {Text} from '../../components/basics/Text';
import {Button} from '../../components/buttons/Button';
import {ButtonRow} from '../../components/buttons/ButtonRow';
import {Card} from '../../components/cards/Card';
import {Section} from '../../components/cards/Section';
import {useConfirm} from '../../components/feedback/useConfirm';
import {useToast} from '../../components/feedback/useToast';
import {DateField} from '../../components/inputs/DateField';
import {ListRow} from '../../components/lists/ListRow';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/screen/Screen';
import {useAttempt} from '../../hooks/useAttempt';
import {useFormat} from '../../hooks/useFormat';
import {usePages} from '../../hooks/usePages';
import {useSession} from '../../hooks/useSession';
import {useToday} from '../../hooks/useToday';
import {
  useCloseBooksMutation,
  useListClosingsInfiniteQuery,
} from '../../services/companyApi';
import {useClosedText} from './useClosedText';

const endOfLastMonth = (today: Day) => shiftDay(`${today.slice(0, 8)}01`, -1);

const lockIcon = (closedThrough: Day | null) =>
  closedThrough ? 'lock-closed-outline' : 'lock-open-outline';

export function CloseBooksScreen() {
  const {t} = useTranslation();
  const {closedThrough} = useSession().company;
  const today = useToday();
  const format = useFormat();
  const closedText = useClosedText();
  const history = usePages(useListClosingsInfiniteQuery({query: {}}));
  const {closeThrough, busy} = useClosing();
  const [day, setDay] = useState(() => {
    const suggested = endOfLastMonth(today);
    return closedThrough && closedThrough > suggested
      ? closedThrough
      : suggested;
  });
  const change = closedThrough && day < closedThrough ? 'reopen' : 'close';

  return (
    <Screen
      title={t('settings.closing.title')}
      scroll={false}
      footer={
        <ButtonRow>
          {closedThrough !== null && (
            <Button
              label={t('settings.closing.reopenAll.action')}
              variant="secondary"
              onPress={() => closeThrough(null, 'reopenAll')}
            />
          )}
          <Button
            label={t(`settings.closing.${change}.action`)}
            busy={busy}
            disabled={day === closedThrough}
            onPress={() => closeThrough(day, change)}
          />
        </ButtonRow>
      }
    >
      <PagedList
        {...history}
        header={
          <>
            <Card className="gap-2.5">
              <View className="flex-row items-center gap-2.5">
                <IconTile
                  icon={lockIcon(closedThrough)}
                  tone={closedThrough ? 'good' : 'accent'}
                />
                <Text variant="heading" className="flex-1">
                  {closedText(closedThrough)}
                </Text>
              </View>
              <Text variant="caption">{t('settings.closing.explanation')}</Text>
            </Card>
            <DateField
              label={t('settings.closing.lastDay')}
              value={day}
              max={shiftDay(today, -1)}
              onChange={setDay}
            />
            <Section title={t('settings.closing.history')} />
          </>
        }
        keyOf={closing => closing.createdAt}
        renderItem={closing => (
          <ListRow
            icon={lockIcon(closing.closedThrough)}
            title={closedText(closing.closedThrough)}
            subtitle={`${closing.staffName} · ${format.dateTime(closing.createdAt)}`}
          />
        )}
        empty={<Text tone="muted">{t('settings.closing.noHistory')}</Text>}
      />
    </Screen>
  );
}

function useClosing() {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const toast = useToast();
  const [closeBooks, {isLoading}] = useCloseBooksMutation();

  async function closeThrough(
    closedThrough: Day | null,
    change: 'close' | 'reopen' | 'reopenAll',
  ) {
    const agreed = await confirm({
      title: t(`settings.closing.${change}.question`, {
        date: closedThrough ? format.date(closedThrough) : '',
      }),
      message: t(
        change === 'close'
          ? 'settings.closing.canReopen'
          : 'settings.closing.mayChange',
      ),
      confirmLabel: t(`settings.closing.${change}.action`),
    });
    if (!agreed) return;
    await attempt(async () => {
      await closeBooks({body: {closedThrough}}).unwrap();
      toast({message: t('common.saved')});
    });
  }

  return {closeThrough, busy: isLoading};
}

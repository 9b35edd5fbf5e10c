import {FlashList} from '@shopify/flash-list';
import type {SlipPage} from '@stockslip/core/slips/paper';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PaperLine} from './PaperLine';
import {GUTTER, usePaperSize} from './usePaperSize';

/** A page as it will come out of the printer. Only the lines in view are drawn. */
export function PaperView({
  page,
  children,
}: {
  page: SlipPage;
  children?: ReactNode;
}) {
  const {t} = useTranslation();
  const {columns, cell, strip} = usePaperSize(page.width);

  return (
    <View role="region" aria-label={t('print.preview')} className="flex-1">
      <FlashList
        data={page.lines}
        extraData={cell}
        getItemType={line => line.kind}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={{padding: GUTTER}}
        tabIndex={0}
        ListHeaderComponent={
          <View className="w-full max-w-[560px] gap-3 self-center">
            {children}
            <View
              className="h-3.5 self-center rounded-t border-x border-t border-muted/30 bg-paper"
              style={strip}
            />
          </View>
        }
        renderItem={({item: line}) => (
          <View
            className="self-center border-x border-muted/30 bg-paper"
            style={strip}
          >
            <PaperLine
              line={line}
              columns={columns}
              cell={cell}
              qrLabel={t('handover.code')}
            />
          </View>
        )}
        ListFooterComponent={
          <View
            className="h-3.5 self-center rounded-b border-x border-b border-muted/30 bg-paper"
            style={strip}
          />
        }
      />
    </View>
  );
}

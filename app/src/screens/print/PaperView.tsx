import {FlashList} from '@shopify/flash-list';
import {COLUMNS, type SlipPage} from '@stockslip/core/slips/paper';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {QrCode} from '../../components/basics/QrCode';
import {useLayout} from '../../hooks/useLayout';
import {PaperText} from './PaperText';

const GUTTER = 16;
const MARGIN = 14;
/** A tablet must fit the widest paper beside its printer's card. */
const WIDEST_CELL = {phone: 8, tablet: 7, desk: 11};

/** A page as it will come out of the printer. Only the lines in view are drawn. */
export function PaperView({
  page,
  children,
}: {
  page: SlipPage;
  children?: ReactNode;
}) {
  const {t} = useTranslation();
  const {width, scale, fontScale} = useWindowDimensions();
  const columns = COLUMNS[page.width];
  const fitting = Math.min(
    (width - 2 * (GUTTER + MARGIN)) / columns,
    WIDEST_CELL[useLayout()] * fontScale,
  );
  // Whole pixels, or the rounding of each letter would add up along a line.
  const cell = Math.floor(fitting * scale) / scale;
  const strip = {width: columns * cell + 2 * MARGIN, paddingLeft: MARGIN};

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
            {line.kind === 'text' ? (
              <PaperText line={line} cell={cell} />
            ) : (
              <View style={{width: columns * cell}}>
                <QrCode
                  value={line.data}
                  label={t('handover.code')}
                  size={COLUMNS[58] * cell}
                />
              </View>
            )}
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

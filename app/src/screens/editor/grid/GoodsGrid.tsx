import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {isCount} from '@stockslip/core/drafts/lines';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/buttons/IconButton';
import {useTax} from '../../../hooks/useTax';
import {useWidth} from '../../../hooks/useWidth';
import {QuickProductSheet} from '../../../parts/products/QuickProductSheet';
import {CameraPanel} from '../../../parts/scanning/CameraPanel';
import {useRememberedSwitch} from '../../../parts/scanning/useRememberedSwitch';
import {useEditor} from '../editorContext';
import {FillCountButton} from '../goods/FillCountButton';
import {factsOfLines} from '../goods/lineFacts';
import {LineSheet} from '../goods/LineSheet';
import {useAddProduct, type Adding} from '../goods/useAddProduct';
import {BrowseButton} from '../quick/BrowseButton';
import {UsualOffer} from '../quick/UsualOffer';
import {GridFrame, type GridProps} from './GridFrame';
import {outcomeOf, useGoodsRules} from './rules/useGoodsRules';
import {usePasteRows} from './rules/usePasteRows';
import {EntryRow} from './table/EntryRow';
import {GoodsRow} from './table/GoodsRow';
import {GridTable} from './table/GridTable';
import {useGoodsColumns} from './table/useGoodsColumns';
import {GridContext} from './typing/gridContext';
import {useOpenGrid} from './useOpenGrid';

export function GoodsGrid({commands}: GridProps) {
  const adding = useAddProduct();
  const [opened, setOpened] = useState<GoodsLine>();
  const rules = useGoodsRules(adding, setOpened);
  const grid = useOpenGrid(rules);

  return (
    <GridContext value={grid}>
      <GridFrame commands={commands}>
        <GoodsTable
          adding={adding}
          rateFixed={!rules.columns.includes('taxRate')}
        />
        {opened && (
          <LineSheet
            line={opened}
            first="qty"
            onRemove={() => grid.onLine('remove', opened.id)}
            onClose={() => setOpened(undefined)}
          />
        )}
        {adding.creating && (
          <QuickProductSheet
            visible
            {...adding.creating}
            onCreated={product =>
              grid.takeCreated(product.name, () =>
                adding.add(product).then(outcomeOf),
              )
            }
            onClose={() => adding.create(undefined)}
          />
        )}
      </GridFrame>
    </GridContext>
  );
}

function GoodsTable({adding, rateFixed}: {adding: Adding; rateFixed: boolean}) {
  const {t} = useTranslation();
  const {percentText} = useTax();
  const editor = useEditor();
  const {width, onLayout} = useWidth();
  const columns = useGoodsColumns(width);
  const [cameraOpen, setCameraOpen] = useRememberedSwitch('cameraOpen');
  const factsOf = factsOfLines(editor);
  usePasteRows();

  return (
    <GridTable
      columns={columns}
      lines={editor.draft.lines}
      lastAdded={adding.last}
      onLayout={onLayout}
      renderLine={(line, index) => (
        <GoodsRow
          {...factsOf(line)}
          index={index}
          columns={columns}
          rate={line.taxRate ? percentText(line.taxRate.percent) : undefined}
          rateFixed={rateFixed}
        />
      )}
    >
      <EntryRow
        label={t('editor.addProduct')}
        prompt={t('desk.grid.prompts.goods')}
        icon="barcode-outline"
      >
        <IconButton
          label={t('common.scan')}
          icon={cameraOpen ? 'camera' : 'camera-outline'}
          tone="accent"
          onPress={() => setCameraOpen(!cameraOpen)}
        />
      </EntryRow>
      {cameraOpen && (
        <View className="w-96 px-3 pb-3">
          <CameraPanel onScan={adding.scan} />
        </View>
      )}
      <View className="gap-3 px-3 pb-3">
        <UsualOffer />
        <View className="self-start">
          {isCount(editor.type) ? <FillCountButton /> : <BrowseButton worded />}
        </View>
      </View>
    </GridTable>
  );
}

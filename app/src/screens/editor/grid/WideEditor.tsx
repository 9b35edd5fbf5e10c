import {documentTypes} from '@stockslip/core/documents/types';
import {useEditorTools} from '../editorContext';
import {useDraftCommands} from '../useDraftCommands';
import type {Sending} from '../useSending';
import {GoodsGrid} from './GoodsGrid';
import {MoneyGrid} from './MoneyGrid';

export function WideEditor({sending}: {sending: Sending}) {
  const {draftId, type} = useEditorTools();
  const commands = useDraftCommands(draftId, type, sending);
  const Grid = documentTypes[type].stock ? GoodsGrid : MoneyGrid;
  return <Grid commands={commands} />;
}

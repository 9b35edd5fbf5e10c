import type {ProductLabel} from '@stockslip/core/productLabels/label';
import {
  cornerOf,
  labelsOn,
  type LabelSheet,
} from '@stockslip/core/productLabels/sheets';
import type {Content} from 'pdfmake/interfaces';
import {inFonts} from './fonts';
import {faceOf, LINE_HEIGHT, type Face} from './labelFace';
import {BODY, pageSizeOf, POINTS_PER_MM, render} from './pages';

export interface LabelsJob {
  title: string;
  sheet: LabelSheet;
  /** Where the first label stands on the first sheet, from 1. */
  start: number;
  /** The copies of a label are one object. */
  labels: ProductLabel[];
}

function placed({lines, marks}: Face, left: number, top: number): Content[] {
  const words = lines.map(({text, x, y, ...style}) => ({
    text: inFonts(text),
    ...style,
    noWrap: true,
    absolutePosition: {x: left + x, y: top + y},
  }));
  if (marks.length === 0) return words;
  return [
    ...words,
    {
      canvas: marks.map(mark => ({type: 'rect', ...mark, color: 'black'})),
      absolutePosition: {x: left, y: top},
    },
  ];
}

export function makeLabelSheets({title, sheet, start, labels}: LabelsJob) {
  const faces = new Map<ProductLabel, Face>();
  const content = labels.flatMap((label, index): Content[] => {
    const face = faces.get(label) ?? faceOf(label, sheet);
    faces.set(label, face);
    const position = (start - 1 + index) % labelsOn(sheet);
    const {x, y} = cornerOf(sheet, position);
    const drawn = placed(face, x * POINTS_PER_MM, y * POINTS_PER_MM);
    return index > 0 && position === 0
      ? [{text: '', pageBreak: 'before'}, ...drawn]
      : drawn;
  });
  return render({
    info: {title, creator: 'Stockslip'},
    pageSize: pageSizeOf(sheet.paper),
    pageMargins: 0,
    defaultStyle: {...BODY, color: 'black', lineHeight: LINE_HEIGHT},
    content,
  });
}

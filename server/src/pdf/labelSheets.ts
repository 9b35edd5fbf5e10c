import type {ProductLabel} from '@stockslip/core/productLabels/label';
import {
  cornerOf,
  labelsOn,
  type LabelSheet,
} from '@stockslip/core/productLabels/sheets';
import {faceOf} from './labelFace';
import {moved, type Mark} from './marks';
import {POINTS_PER_MM, render} from './pages';

export interface LabelsJob {
  title: string;
  sheet: LabelSheet;
  /** Where the first label stands on the first sheet, from 1. */
  start: number;
  /** The copies of a label are one object. */
  labels: ProductLabel[];
}

function* sheetsOf({sheet, start, labels}: LabelsJob) {
  let marks: Mark[] = [];
  let face: Mark[] = [];
  for (const [index, label] of labels.entries()) {
    const position = (start - 1 + index) % labelsOn(sheet);
    if (index > 0 && position === 0) {
      yield marks;
      marks = [];
    }
    if (label !== labels[index - 1]) face = faceOf(label, sheet);
    const {x, y} = cornerOf(sheet, position);
    marks.push(...moved(face, x * POINTS_PER_MM, y * POINTS_PER_MM));
  }
  yield marks;
}

export const makeLabelSheets = (job: LabelsJob) =>
  render({
    paper: job.sheet.paper,
    info: {Title: job.title},
    count: Math.ceil((job.start - 1 + job.labels.length) / labelsOn(job.sheet)),
    pages: sheetsOf(job),
  });

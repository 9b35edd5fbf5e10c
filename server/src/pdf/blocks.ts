import {moved, type Mark} from './marks';

/** Marks that stay together, from their own top left corner. */
export interface Block {
  height: number;
  marks: Mark[];
}

/** What becomes a block once it is given its width. */
export type Content = (width: number) => Block;

export const stack =
  (...contents: Content[]): Content =>
  width => {
    let height = 0;
    const marks = contents.flatMap(content => {
      const block = content(width);
      const top = height;
      height += block.height;
      return moved(block.marks, 0, top);
    });
    return {height, marks};
  };

/** The one column with no width takes the room that the others leave. */
export const beside =
  (columns: [content: Content, width?: number][], gap: number): Content =>
  whole => {
    const rest = columns.reduce(
      (left, [, width = 0]) => left - width - gap,
      whole + gap,
    );
    let left = 0;
    let height = 0;
    const marks = columns.flatMap(([content, width = rest]) => {
      const block = content(width);
      const x = left;
      left += width + gap;
      height = Math.max(height, block.height);
      return moved(block.marks, x, 0);
    });
    return {height, marks};
  };

export const padded =
  (content: Content, {top = 0, right = 0, bottom = 0, left = 0}): Content =>
  width => {
    const {height, marks} = content(width - left - right);
    return {height: top + height + bottom, marks: moved(marks, left, top)};
  };

export const space =
  (height: number): Content =>
  () => ({height, marks: []});

export const band =
  (height: number, color: string): Content =>
  width => {
    const box = {x: 0, y: 0, w: width, h: height};
    return {height, marks: [{...box, boxes: [box], color}]};
  };

export const shaded =
  (content: Content, color: string): Content =>
  width => {
    const {height, marks} = content(width);
    return {height, marks: [...band(height, color)(width).marks, ...marks]};
  };

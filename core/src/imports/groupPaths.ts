import {codeKey} from '../records/rules';

const LEVEL = /\s*[>›»]\s*/;

/** The levels in "Drinks > Soft". Where a web shop lists several, as in "Drinks, Drinks > Soft", it is the first that has levels. */
export function levelsIn(text: string) {
  const listed = text.split(', ').map(path => path.split(LEVEL));
  const roots = new Set(listed.map(([root = '']) => codeKey(root)));
  const levels =
    (roots.size < listed.length && listed.find(path => path.length > 1)) ||
    text.split(LEVEL);
  return levels.filter(Boolean);
}

const MARKS = /^[-=*【\s]+|(\(\d+\)|[-=*】:：\s])+$/g;

/** A section's heading without its rules, colon or count: Drinks of "-- Drinks (12) --". */
export const groupOfHeading = (heading: string) => heading.replace(MARKS, '');

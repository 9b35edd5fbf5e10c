import {useTranslation} from 'react-i18next';

interface Column {
  index: number;
  heading: string;
}

/** How a file's column is named on screen, and how it is offered as an answer. */
export function useColumnWords() {
  const {t} = useTranslation();
  const titleOf = ({heading, index}: Column) =>
    heading || t('imports.column', {number: index + 1});
  const optionFor = (column: Column & {values: string[]}) => ({
    value: column.index,
    label: titleOf(column),
    note: column.values.join('  ·  '),
  });
  return {titleOf, optionFor};
}

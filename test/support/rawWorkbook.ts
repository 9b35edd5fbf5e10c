import {Zip, ZipDeflate} from 'fflate';

const RELATED =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

export function* times(count, make) {
  for (let index = 0; index < count; index++) yield make(index);
}

export const columnName = index =>
  index < 0
    ? ''
    : columnName(Math.floor(index / 26) - 1) +
      String.fromCharCode(65 + (index % 26));

export const cellXml = (address, value) =>
  typeof value === 'number'
    ? `<c r="${address}"><v>${value}</v></c>`
    : `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;

/** `more` is further cells, as XML. */
export const rowXml = (row, values, more = '') =>
  `<row r="${row}">${values.map((value, index) => cellXml(columnName(index) + row, value)).join('')}${more}</row>`;

/** XML is a string, or any nest of lists and generators of strings. */
function* flat(xml) {
  if (typeof xml === 'string') yield xml;
  else for (const part of xml) yield* flat(part);
}

/** An .xlsx file of XML that no library would write, or none in reasonable memory. */
export function rawWorkbook({
  rows,
  before = '',
  after = '',
  texts = '',
  styles = '',
  settings = '',
  otherSheets = 0,
}) {
  const sheets = [...times(1 + otherSheets, index => `sheet${index + 1}`)];
  const related = (id, kind, path) =>
    `<Relationship Id="${id}" Type="${RELATED}/${kind}" Target="${path}.xml"/>`;
  const sheet = (inside, above = '', below = '') => [
    '<worksheet>',
    above,
    '<sheetData>',
    inside,
    '</sheetData>',
    below,
    '</worksheet>',
  ];
  const parts = {
    'xl/workbook.xml': [
      `<workbook xmlns:r="${RELATED}">${settings}<sheets>`,
      sheets.map(id => `<sheet name="${id}" r:id="${id}"/>`),
      '</sheets></workbook>',
    ],
    'xl/_rels/workbook.xml.rels': [
      '<Relationships>',
      sheets.map(id => related(id, 'worksheet', `worksheets/${id}`)),
      related('texts', 'sharedStrings', 'sharedStrings'),
      related('styles', 'styles', 'styles'),
      '</Relationships>',
    ],
    'xl/sharedStrings.xml': ['<sst>', texts, '</sst>'],
    'xl/styles.xml': ['<styleSheet>', styles, '</styleSheet>'],
    ...Object.fromEntries(
      sheets.map((id, index) => [
        `xl/worksheets/${id}.xml`,
        index === 0 ? sheet(rows, before, after) : sheet(rowXml(1, ['Notes'])),
      ]),
    ),
  };

  const pieces = [];
  const zip = new Zip((error, piece) => pieces.push(piece));
  for (const [path, xml] of Object.entries(parts)) {
    const file = new ZipDeflate(path, {level: 3});
    zip.add(file);
    let waiting = '';
    for (const text of flat(xml)) {
      waiting += text;
      if (waiting.length < 1e6) continue;
      file.push(Buffer.from(waiting));
      waiting = '';
    }
    file.push(Buffer.from(waiting), true);
  }
  zip.end();
  return Buffer.concat(pieces);
}

/** The same file, but claiming that this part unpacks to so many bytes. */
export function stating(zip, path, size) {
  const NAME_AT = 46;
  const SIZE_AT = 24;
  const copy = Buffer.from(zip);
  copy.writeUInt32LE(size, copy.lastIndexOf(path) - NAME_AT + SIZE_AT);
  return copy;
}

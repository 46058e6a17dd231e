import {strToU8, zipSync} from 'fflate';
import {DAY} from 'tools/time';

/** Text, a plain number, a number with a format, a cell's own XML, or nothing. */
type Cell =
  | string
  | number
  | {value: number; format: string | number}
  | {xml: string}
  | null;

export const dateCell = (time: number, format: string | number = 22) => ({
  value: time / DAY + 25_569,
  format,
});

const escaped = (text: string) =>
  text.replace(/[&<"]/g, mark => `&#${mark.charCodeAt(0)};`);

/** The parts of an .xlsx file, laid out as Excel writes them. */
export function workbookParts(
  sheets: Record<string, Cell[][]>,
  properties = '',
) {
  const texts: string[] = [];
  const formats: (string | number)[] = [0];
  const cellXml = (cell: Cell, address: string) => {
    if (typeof cell === 'string') {
      return `<c r="${address}" t="s"><v>${texts.push(cell) - 1}</v></c>`;
    }
    if (cell === null) {
      return '';
    }
    const full = typeof cell === 'number' ? {value: cell, format: 0} : cell;
    if ('xml' in full) {
      return full.xml;
    }
    if (!formats.includes(full.format)) {
      formats.push(full.format);
    }
    return `<c r="${address}" s="${formats.indexOf(full.format)}"><v>${full.value}</v></c>`;
  };
  const rowXml = (cells: Cell[], row: number) =>
    `<row r="${row + 1}">${cells.map((cell, at) => cellXml(cell, String.fromCharCode(65 + at) + (row + 1))).join('')}</row>`;
  const names = Object.keys(sheets);
  const parts: Record<string, string> = {
    'xl/workbook.xml': `<workbook><workbookPr ${properties}/><sheets>${names.map((name, at) => `<sheet name="${escaped(name)}" r:id="rId${at}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${names.map((_, at) => `<Relationship Id="rId${at}" Target="worksheets/sheet${at}.xml"/>`).join('')}</Relationships>`,
  };
  names.forEach((name, at) => {
    parts[`xl/worksheets/sheet${at}.xml`] =
      `<worksheet><sheetData>${sheets[name].map(rowXml).join('')}</sheetData></worksheet>`;
  });
  const custom = formats.map((format, at) =>
    typeof format === 'string'
      ? `<numFmt numFmtId="${164 + at}" formatCode="${escaped(format)}"/>`
      : '',
  );
  const styles = formats.map(
    (format, at) =>
      `<xf numFmtId="${typeof format === 'string' ? 164 + at : format}"/>`,
  );
  parts['xl/styles.xml'] =
    `<styleSheet><numFmts>${custom.join('')}</numFmts><cellStyleXfs><xf numFmtId="0"/></cellStyleXfs><cellXfs>${styles.join('')}</cellXfs></styleSheet>`;
  parts['xl/sharedStrings.xml'] =
    `<sst>${texts.map(text => `<si><t>${escaped(text)}</t></si>`).join('')}</sst>`;
  return Object.fromEntries(
    Object.entries(parts).map(([path, xml]) => [
      path,
      strToU8(`<?xml version="1.0" encoding="UTF-8"?>\r\n${xml}`),
    ]),
  );
}

export const workbook = (...given: Parameters<typeof workbookParts>) =>
  zipSync(workbookParts(...given));

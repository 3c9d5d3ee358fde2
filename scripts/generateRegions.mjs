// Writes the GB/T 2260 table as { code: [Chinese name, English name] }. @vant/area-data has Chinese names only.
import { mkdirSync, writeFileSync } from 'node:fs';

import { areaList } from '@vant/area-data';
import { customPinyin, pinyin } from 'pinyin-pro';

const OUTPUT_DIRECTORY = new URL('../domain/generated/', import.meta.url);
const SUFFIX_PATTERN = /(?<=.{2})(特别行政区|(壮族|回族|维吾尔)?自治区|自治州|自治县|新区|地区|街道|[省市区县镇])$/;

customPinyin({ 闵行: 'min hang', 六合: 'lu he', 六安: 'lu an', 番禺: 'pan yu', 陕西: 'shaan xi', 长宁: 'chang ning' });

function romanizeName(chineseName) {
  const syllables = pinyin(chineseName, { toneType: 'none', type: 'array' });
  const name = syllables.map((syllable, index) => (index > 0 && /^[aeo]/.test(syllable) ? `’${syllable}` : syllable));
  return name.join('').replace(/^./, (letter) => letter.toUpperCase());
}

/** Hermes stores a string with any non-ASCII character as UTF-16, so the columns are separate strings. */
function buildDeclaration(tableName, namesByCode) {
  const chineseNames = Object.values(namesByCode).map((fullName) => fullName.replace(SUFFIX_PATTERN, ''));
  const columns = [Object.keys(namesByCode), chineseNames, chineseNames.map(romanizeName).map(encodeURI)];
  const parameters = columns.map((column) => JSON.stringify(column.join(',')));
  return `export const ${tableName} = parseRegionTable(${parameters.join(', ')});`;
}

const lines = [
  "import { parseRegionTable } from '../regionTable';",
  buildDeclaration('PROVINCE_NAMES', areaList.province_list),
  buildDeclaration('CITY_NAMES', areaList.city_list),
  buildDeclaration('DISTRICT_NAMES', areaList.county_list),
];

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(new URL('regionNames.ts', OUTPUT_DIRECTORY), `${lines.join('\n')}\n`);

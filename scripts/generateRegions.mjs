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

function buildTable(namesByCode) {
  const entries = Object.entries(namesByCode).map(([code, fullName]) => {
    const shortName = fullName.replace(SUFFIX_PATTERN, '');
    return [code, [shortName, romanizeName(shortName)]];
  });
  return Object.fromEntries(entries);
}

const tables = {
  PROVINCE_NAMES: buildTable(areaList.province_list),
  CITY_NAMES: buildTable(areaList.city_list),
  DISTRICT_NAMES: buildTable(areaList.county_list),
};
// One JSON string per table is smaller in Hermes bytecode than thousands of array literals.
const declarations = Object.entries(tables).map(
  ([name, table]) =>
    `export const ${name}: Record<string, [string, string]> = JSON.parse(${JSON.stringify(JSON.stringify(table))});\n`,
);

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(new URL('regionNames.ts', OUTPUT_DIRECTORY), declarations.join(''));

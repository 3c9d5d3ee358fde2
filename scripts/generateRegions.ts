// Writes the GB/T 2260 table as { code: [Chinese name, English name] }. @vant/area-data has Chinese names only.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { areaList } from '@vant/area-data';
import { customPinyin, pinyin } from 'pinyin-pro';

import { shortenRegionName, ZONE_SUFFIXES } from '../domain/regionShortName';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../domain/generated');

customPinyin({ 闵行: 'min hang', 六合: 'lu he', 六安: 'lu an', 番禺: 'pan yu', 陕西: 'shaan xi', 长宁: 'chang ning' });

function romanizeName(chineseName: string): string {
  const syllables = pinyin(chineseName, { toneType: 'none', type: 'array' });
  const name = syllables.map((syllable, index) => (index > 0 && /^[aeo]/.test(syllable) ? `’${syllable}` : syllable));
  return name.join('').replace(/^./, (letter) => letter.toUpperCase());
}

function translateName(chineseName: string): string {
  const [suffix, englishSuffix] = Object.entries(ZONE_SUFFIXES).find(([zone]) => chineseName.endsWith(zone)) ?? [];
  if (!suffix) return romanizeName(chineseName);
  const cityName = chineseName.slice(0, -suffix.length).replace(/市$/, '');
  return `${romanizeName(cityName)} ${englishSuffix}`.trim();
}

/** Hermes stores a string with any non-ASCII character as UTF-16, so the columns are separate strings. */
function buildDeclaration(tableName: string, namesByCode: Record<string, string>): string {
  const chineseNames = Object.values(namesByCode).map(shortenRegionName);
  const columns = [Object.keys(namesByCode), chineseNames, chineseNames.map(translateName).map(encodeURI)];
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
writeFileSync(path.join(OUTPUT_DIRECTORY, 'regionNames.ts'), `${lines.join('\n')}\n`);

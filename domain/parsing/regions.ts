// Each parser returns a GB/T 2260 code, or undefined for a name that is unknown or ambiguous.
import { CITY_NAMES, DISTRICT_NAMES } from '../generated/regionNames';
import { getCityOfDistrict } from '../regions';
import { shortenRegionName } from '../regionShortName';
import { normalizeValueText } from './numbers';

const ENGLISH_SUFFIX_PATTERN = /(?<=.{2})(newarea|district|county|city)$/;
const nameIndexes = new Map<object, Map<string, string[]>>();

function normalizeName(name: string): string {
  return normalizeValueText(name).replace(/['’]/g, '');
}

function buildNameIndex(table: typeof CITY_NAMES): Map<string, string[]> {
  const index = new Map<string, string[]>();
  for (const [code, names] of Object.entries(table)) {
    for (const name of names.map(normalizeName)) index.set(name, [...(index.get(name) ?? []), code]);
  }
  nameIndexes.set(table, index);
  return index;
}

function findCodes(table: typeof CITY_NAMES, text: string): string[] {
  const index = nameIndexes.get(table) ?? buildNameIndex(table);
  const name = normalizeName(text);
  const keys = [name, `${name}区`, shortenRegionName(name), name.replace(ENGLISH_SUFFIX_PATTERN, '')];
  return [...new Set(keys.flatMap((key) => index.get(key) ?? []))];
}

export function parseCity(text: string, preferredCity: string): string | undefined {
  const cities = findCodes(CITY_NAMES, text);
  if (cities.includes(preferredCity)) return preferredCity;
  return cities.length === 1 ? cities[0] : undefined;
}

/** Parses `浦东`, `浦东新区`, `上海市浦东新区` or `Pudong`. Outside `city`, the name must be unique in the country. */
export function parseDistrict(text: string, city: string): string | undefined {
  const cityPrefix = new RegExp(`^${CITY_NAMES[city]?.[0]}市?[-/·]?(?=.{2})`);
  const districts = [text, normalizeName(text).replace(cityPrefix, '')].flatMap((name) =>
    findCodes(DISTRICT_NAMES, name),
  );
  const localDistrict = districts.find((district) => getCityOfDistrict(district) === city);
  return localDistrict ?? (new Set(districts).size === 1 ? districts[0] : undefined);
}

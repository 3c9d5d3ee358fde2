import { CITY_NAMES, DISTRICT_NAMES, PROVINCE_NAMES } from './generated/regionNames';
import { LANGUAGES, type Language } from './language';
import { normalizeSearchText } from './text';

export const SHANGHAI = '310100';
/** Offered before the agent searches. */
export const MAJOR_CITIES = [
  SHANGHAI,
  '110100',
  '440100',
  '440300',
  '330100',
  '320100',
  '320500',
  '510100',
  '420100',
  '120100',
  '500100',
  '610100',
];

/** Returns the name of a GB/T 2260 province, city or district without its suffix: 浦东 or Pudong for 310115. */
export function getRegionName(code: string, language: Language): string {
  const names = DISTRICT_NAMES[code] ?? CITY_NAMES[code] ?? PROVINCE_NAMES[code];
  return names?.[language === 'zh' ? 0 : 1] ?? code;
}

function normalizeRegionName(name: string): string {
  return normalizeSearchText(name).replace(/[\s'’]|[省市]$/g, '');
}

/** Finds cities by their own or their province's name, in either language. */
export function searchCities(query: string): string[] {
  const term = normalizeRegionName(query);
  return Object.keys(CITY_NAMES).filter((city) =>
    [city, getProvinceOfCity(city)].some((code) =>
      LANGUAGES.some((language) => normalizeRegionName(getRegionName(code, language)).includes(term)),
    ),
  );
}

export function listDistricts(city: string): string[] {
  return Object.keys(DISTRICT_NAMES).filter((district) => getCityOfDistrict(district) === city);
}

export function getCityOfDistrict(district: string): string {
  return `${district.slice(0, 4)}00`;
}

export function getProvinceOfCity(city: string): string {
  return `${city.slice(0, 2)}0000`;
}

export function isCity(code: string): boolean {
  return Object.hasOwn(CITY_NAMES, code);
}

export function isDistrict(code: string): boolean {
  return Object.hasOwn(DISTRICT_NAMES, code);
}

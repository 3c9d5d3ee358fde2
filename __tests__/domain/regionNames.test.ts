import { areaList } from '@vant/area-data';

import { parseCity, parseDistrict } from '@/domain/parsing/regions';
import { getCityOfDistrict, getRegionName, SHANGHAI } from '@/domain/regions';

function findCode(officialName) {
  return Object.entries({ ...areaList.city_list, ...areaList.county_list }).find(
    ([, name]) => name === officialName,
  )[0];
}

test.each([
  ['浦东新区', '浦东', 'Pudong'],
  ['大理白族自治州', '大理', 'Dali'],
  ['管城回族区', '管城', 'Guancheng'],
  ['苏州工业园区', '苏州工业园区', 'Suzhou Industrial Park'],
  ['合肥高新技术产业开发区', '合肥高新区', 'Hefei High-tech Zone'],
])('shows %s as %s and %s', (officialName, chineseName, englishName) => {
  const code = findCode(officialName);

  expect([getRegionName(code, 'zh'), getRegionName(code, 'en')]).toEqual([chineseName, englishName]);
});

test.each(['大理', '大理白族', '大理白族自治州', 'Dali'])('parses the city %s', (text) => {
  expect(parseCity(text, SHANGHAI)).toBe(findCode('大理白族自治州'));
});

test.each(['合肥高新', '合肥高新区', 'Hefei High-tech Zone'])('parses the district %s', (text) => {
  expect(parseDistrict(text, findCode('合肥市'))).toBe(findCode('合肥高新技术产业开发区'));
});

test('parses every official district name to a district that is shown by the same name', () => {
  const mismatches = Object.entries(areaList.county_list).filter(([code, officialName]) => {
    const parsedCode = parseDistrict(officialName, getCityOfDistrict(code));
    return getRegionName(parsedCode, 'zh') !== getRegionName(code, 'zh');
  });

  expect(mismatches).toEqual([]);
});

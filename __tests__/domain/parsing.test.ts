import fc from 'fast-check';

import { DISTRICT_NAMES } from '@/domain/generated/regionNames';
import { MAX_PRICE } from '@/domain/listings/listing';
import { formatPriceInput, parseArea, parseFen, parseNumber, parsePrice } from '@/domain/parsing/numbers';
import { parseFloor, parseLayout, parseOrientations } from '@/domain/parsing/property';
import { parseRange } from '@/domain/parsing/ranges';
import { parseDistrict } from '@/domain/parsing/regions';
import { getCityOfDistrict, getRegionName, SHANGHAI } from '@/domain/regions';
import { formatAmount, formatFen } from '@/lib/format/money';

const prices = fc.integer({ min: 1, max: MAX_PRICE });

function toFullWidth(text) {
  return text.replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));
}

function parseBudget(text) {
  return parseRange(text, (amountText) => parsePrice(amountText, 'yuan'));
}

describe('examples', () => {
  test.each([
    ['520万', 5_200_000],
    ['1.2亿', 120_000_000],
    ['6500元/月', 6500],
    ['￥6,800,000', 6_800_000],
    ['520W', 5_200_000],
    ['５２０。５', 5_205_000],
  ])('parses the price %s', (text, expectedYuan) => {
    expect(parsePrice(text, 'wan')).toBe(expectedYuan);
  });

  test.each(['89.5', '89.5㎡', '89.5平米', '89.5 m²', '８９．５平方米'])('parses the area %s', (text) => {
    expect(parseArea(text)).toBe(89.5);
  });

  test.each(['', ' ', '暂无', '--', 'N/A'])('parses "%s" as unknown', (text) => {
    expect(parseNumber(text)).toBeNull();
  });

  test.each(['89,5', '1.2.3', '1e5', '0x10', 'Infinity'])('parses %s as unreadable', (text) => {
    expect(parseNumber(text)).toBeNaN();
  });

  test.each([
    ['三房两厅', { rooms: 3, halls: 2 }],
    ['3-2-1', { rooms: 3, halls: 2, bathrooms: 1 }],
    ['3 bed 2 bath', { rooms: 3, bathrooms: 2 }],
    ['2-3室', undefined],
  ])('parses the layout %s', (text, expectedLayout) => {
    expect(parseLayout(text)).toEqual(expectedLayout);
  });

  test.each([
    ['中楼层(共18层)', { floorBand: 'middle', totalFloors: 18 }],
    ['高区/33层', { floorBand: 'high', totalFloors: 33 }],
    ['6F/18F', { floor: 6, totalFloors: 18 }],
    ['Floor 6 of 18', { floor: 6, totalFloors: 18 }],
    ['B2', { floor: -2 }],
    ['负一层', { floor: -1 }],
    ['十二楼', { floor: 12 }],
    ['共3层', { totalFloors: 3 }],
    ['0', undefined],
    ['6月18日', undefined],
  ])('parses the floor %s', (text, expectedFields) => {
    expect(parseFloor(text)).toEqual(expectedFields);
  });

  test.each([
    ['南北通透', ['south', 'north']],
    ['东南', ['southeast']],
    ['东南北', ['east', 'south', 'north']],
    ['South, Northeast', ['south', 'northeast']],
    ['江景', undefined],
  ])('parses the orientation %s', (text, expectedOrientations) => {
    expect(parseOrientations(text)).toEqual(expectedOrientations);
  });

  test.each([
    ['300-400万', { minimum: 3_000_000, maximum: 4_000_000 }],
    ['300万～400万', { minimum: 3_000_000, maximum: 4_000_000 }],
    ['8000-1.2万', { minimum: 8000, maximum: 12_000 }],
    ['500万以内', { minimum: null, maximum: 5_000_000 }],
    ['300万以上', { minimum: 3_000_000, maximum: null }],
    ['400万-300万', undefined],
    ['看情况', undefined],
  ])('parses the budget %s', (text, expectedRange) => {
    expect(parseBudget(text)).toEqual(expectedRange);
  });

  test.each(['浦东', '浦东新区', '上海市浦东新区', 'Pudong', 'pudong new area'])('parses the district %s', (text) => {
    expect(parseDistrict(text, SHANGHAI)).toBe('310115');
  });

  test.each([
    [SHANGHAI, '310107'],
    ['330900', '330903'],
    ['110100', undefined],
  ])('resolves 普陀区 for the city %s to %s', (city, expectedDistrict) => {
    expect(parseDistrict('普陀区', city)).toBe(expectedDistrict);
  });
});

describe('properties', () => {
  test('parses the text of a price field back to the price', () => {
    fc.assert(
      fc.property(prices, fc.constantFrom('wan', 'yuan'), (price, unit) => {
        expect(parsePrice(formatPriceInput(price, unit), unit)).toBe(price);
      }),
    );
  });

  test('parses a displayed price in full-width characters back to the price', () => {
    fc.assert(
      fc.property(prices, fc.constantFrom('zh', 'en'), (price, language) => {
        expect(parsePrice(toFullWidth(formatAmount(price, language)), 'wan')).toBe(price);
      }),
    );
  });

  test('parses a displayed amount back to the same fen', () => {
    fc.assert(
      fc.property(fc.nat(5_000_000), (fen) => {
        expect(parseFen(formatFen(fen))).toBe(fen);
      }),
    );
  });

  test('parses an area with any unit', () => {
    fc.assert(
      fc.property(fc.nat(1_000_000), fc.constantFrom('', '㎡', '平', '平米', ' sqm'), (hundredths, unit) => {
        expect(parseArea(`${hundredths / 100}${unit}`)).toBe(hundredths / 100);
      }),
    );
  });

  test('parses any layout', () => {
    fc.assert(
      fc.property(fc.nat(99), fc.nat(99), fc.nat(99), (rooms, halls, bathrooms) => {
        expect(parseLayout(toFullWidth(`${rooms}室${halls}厅${bathrooms}卫`))).toEqual({ rooms, halls, bathrooms });
      }),
    );
  });

  test('parses any floor with its total', () => {
    const floors = fc.integer({ min: 1, max: 300 });
    fc.assert(
      fc.property(floors, floors, (floor, totalFloors) => {
        expect(parseFloor(`${floor}/${totalFloors}`)).toEqual({ floor, totalFloors });
      }),
    );
  });

  test('gives both ends of a budget the unit of the second', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 5000 }),
        fc.nat(5000),
        fc.constantFrom('-', '~', '到', ' – '),
        (wan, spread, separator) => {
          expect(parseBudget(`${wan}${separator}${wan + spread}万`)).toEqual({
            minimum: wan * 10_000,
            maximum: (wan + spread) * 10_000,
          });
        },
      ),
    );
  });

  test('never resolves a Chinese district name to a district with another name', () => {
    fc.assert(
      fc.property(fc.constantFrom(...Object.keys(DISTRICT_NAMES)), (district) => {
        const name = getRegionName(district, 'zh');
        expect(getRegionName(parseDistrict(name, getCityOfDistrict(district)), 'zh')).toBe(name);
      }),
    );
  });

  test.each([parseArea, parseNumber, parseFen, parseLayout, parseFloor, parseOrientations, parseBudget])(
    '%p throws for no text',
    (parseText) => {
      fc.assert(
        fc.property(fc.string({ unit: 'grapheme' }), (text) => {
          expect(() => parseText(text)).not.toThrow();
        }),
      );
    },
  );
});

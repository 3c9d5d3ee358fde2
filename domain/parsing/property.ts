// Each parser returns undefined for text that it cannot read.
import type { FloorBand, ListingContent, Orientation } from '../listings/listing';
import { normalizeValueText } from './numbers';

type Layout = Partial<Pick<ListingContent, 'rooms' | 'halls' | 'bathrooms'>>;
type FloorFields = Partial<Pick<ListingContent, 'floor' | 'floorBand' | 'totalFloors'>>;

const CHINESE_DIGITS = '零一二三四五六七八九';
const LAYOUT_PATTERNS = {
  rooms: /(?<![\d.\-~至到或])(\d+)(?:室|房|居|bed|br|room)/,
  halls: /(\d+)(?:厅|hall|living)/,
  bathrooms: /(?<![\d.])(\d+)(?:卫|bath|ba)/,
};
const FLOOR_BAND_PATTERNS: [FloorBand, RegExp][] = [
  ['bottom', /^(底|ground|bottom)$/],
  ['low', /^(低|low)$/],
  ['middle', /^(中|中间|middle|mid)$/],
  ['high', /^(高|high)$/],
  ['top', /^(顶|top)$/],
];
/** Compound directions come first, so that 东南 is not read as east and south. */
const ORIENTATION_NAMES: [Orientation, string][] = [
  ['southeast', '东南'],
  ['southwest', '西南'],
  ['northeast', '东北'],
  ['northwest', '西北'],
  ['south', '南'],
  ['north', '北'],
  ['east', '东'],
  ['west', '西'],
];

/** Writes Chinese numerals below 100 as digits. */
function replaceChineseNumerals(text: string): string {
  return text
    .replace(/两/g, '二')
    .replace(/[零一二三四五六七八九]/g, (digit) => String(CHINESE_DIGITS.indexOf(digit)))
    .replace(/(\d?)十(\d?)/g, (_match, tens: string, units: string) => `${tens || 1}${units || 0}`);
}

/** Parses `3室2厅1卫`, `三房两厅`, `3 bed 2 bath`, `3-2-1` or `3`. */
export function parseLayout(text: string): Layout | undefined {
  const layoutText = replaceChineseNumerals(normalizeValueText(text))
    .replace(/^(开间|单间|studio)$/, '1')
    .replace(/^(\d{1,2})(?:\.0)?(?:[-/](\d))?(?:[-/](\d))?$/, '$1室$2厅$3卫');
  const counts = Object.entries(LAYOUT_PATTERNS).flatMap(([field, pattern]) => {
    const digits = pattern.exec(layoutText)?.[1];
    return digits === undefined ? [] : [[field, Number(digits)]];
  });
  const layout: Layout = Object.fromEntries(counts);
  return layout.rooms === undefined ? undefined : layout;
}

function parseFloorPosition(text: string): FloorFields | undefined {
  if (text === '') return {};
  const floorBand = FLOOR_BAND_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
  if (floorBand) return { floorBand };
  const floor = Number(text.replace(/^(b|负|地下)/, '-'));
  return Number.isInteger(floor) && floor !== 0 ? { floor } : undefined;
}

/** Parses `6`, `6/18`, `6F/18F`, `B1`, `负一层`, `中楼层(共18层)` or `共3层`. */
export function parseFloor(text: string): FloorFields | undefined {
  const floorText = replaceChineseNumerals(normalizeValueText(text))
    .replace(/[/(,]?(共|总高?|of)|\(/, '/')
    .replace(/floors?|[第楼层区f)]/g, '');
  const [, positionText, totalText] = /^([^/]*)(?:\/(\d+))?$/.exec(floorText) ?? [];
  const position = positionText === undefined || floorText === '' ? undefined : parseFloorPosition(positionText);
  return position && totalText ? { ...position, totalFloors: Number(totalText) } : position;
}

export function getChineseOrientation(orientation: Orientation): string {
  return ORIENTATION_NAMES.find(([name]) => name === orientation)?.[1] ?? orientation;
}

/** Parses `南北`, `朝南`, `东南 北`, `南北通透` or `South, North`. */
export function parseOrientations(text: string): Orientation[] | undefined {
  const orientations = new Set<Orientation>();
  const remainder = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[东南西北]{3,}/g, (directions) => [...directions].join(' '))
    .replace(new RegExp(ORIENTATION_NAMES.flat().join('|'), 'g'), (match) => {
      const entry = ORIENTATION_NAMES.find((names) => names.includes(match));
      if (entry) orientations.add(entry[0]);
      return '';
    });
  return orientations.size > 0 && /^[\s,、/|;朝向通透]*$/.test(remainder) ? [...orientations] : undefined;
}

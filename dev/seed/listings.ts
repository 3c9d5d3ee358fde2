import { buildEmptyListingContent, type Listing, type PropertyType } from '@/domain/listings/listing';
import { getQualityScore } from '@/domain/listings/quality';
import { maskPhone } from '@/domain/phone';
import type { RecordContent } from '@/domain/record';
import { SHANGHAI } from '@/domain/regions';
import { DAY_MS } from '@/domain/time';
import { getPhonePath, type PhoneDocument } from '@/functions/src/contacts/phones';

import { getSandboxMediaUrl } from '../settings';
import { DEMO_AGENTS, DISTRICTS } from './agents';
import { writeRecord, type SeedContext } from './context';

type ListingRow = [
  id: string,
  community: string,
  address: string,
  district: string,
  price: number,
  areaM2: number,
  rooms: number | null,
  overrides?: Partial<Listing>,
];

const { pudong, xuhui, jingan, qingpu, huangpu, jiading, yangpu, minhang, changning } = DISTRICTS;
const RENT = { kind: 'rent', rentalType: 'whole' } as const;

const ROWS_BY_AGENT: Record<string, ListingRow[]> = {
  [DEMO_AGENTS.chenJing.id]: [
    ['riverside-garden', '滨江花园', '浦明路258弄', pudong, 9_280_000, 118, 3],
    ['plane-tree-court', '梧桐苑', '宛平南路420弄', xuhui, 6_500_000, 76, 2],
    ['century-court', '世纪华庭', '锦绣路1650弄', pudong, 8_450_000, 104, 3],
    ['park-mansion', '公园府邸', '梅花路768弄', pudong, 9_900_000, 126, 3],
    [
      'lakeview-villas',
      '湖畔别墅',
      '淀山湖大道199弄',
      qingpu,
      18_600_000,
      286,
      5,
      { propertyType: 'villa', status: 'paused', floor: null, totalFloors: 3, hasLift: null },
    ],
    ['maple-court', '枫林公寓', '武定路650弄', jingan, 4_200_000, 48, 1, { status: 'draft' }],
    ['osmanthus-garden', '桂花新苑', '田林路65弄', xuhui, 5_380_000, 68.5, 2, { status: 'traded' }],
    [
      'riverside-parking',
      '滨江花园车位',
      '浦明路258弄',
      pudong,
      420_000,
      13,
      null,
      { propertyType: 'parking', floor: -1 },
    ],
    ['harbour-lofts', '港湾公寓', '昌邑路588弄', pudong, 9800, 82, 2, RENT],
    ['ginkgo-lane', '银杏里', '愚园路361弄', jingan, 7200, 46, 1, RENT],
    [
      'corner-shop',
      '思南街铺',
      '思南路36号',
      huangpu,
      38_000,
      95,
      null,
      { kind: 'rent', propertyType: 'shop', floor: 1 },
    ],
    [
      'finance-tower',
      '汇金大厦',
      '世纪大道1168号',
      pudong,
      52_000,
      240,
      null,
      { kind: 'rent', propertyType: 'office' },
    ],
  ],
  [DEMO_AGENTS.wangLei.id]: [
    ['lily-court', '香梅雅苑', '白杨路199弄', pudong, 7_880_000, 96, 2],
    ['campus-view', '学府名邸', '国权路383弄', yangpu, 8_200_000, 102, 3],
    [
      'north-plant',
      '安亭工业园',
      '园区路268号',
      jiading,
      96_000,
      3200,
      null,
      { kind: 'rent', propertyType: 'plant', floor: 1, totalFloors: 1 },
    ],
  ],
  [DEMO_AGENTS.liNa.id]: [
    ['spring-city', '春申雅城', '莘朱路879弄', minhang, 5_650_000, 89.5, 2],
    ['camphor-house', '香樟公寓', '漕溪北路737弄', xuhui, 12_500, 98, 3, RENT],
  ],
  [DEMO_AGENTS.zhaoYang.id]: [['west-garden', '西郊华苑', '虹桥路2288弄', changning, 12_800_000, 142, 4]],
};

/** Every demo listing, for the seeds of other modules. */
export const DEMO_LISTINGS = Object.entries(ROWS_BY_AGENT).flatMap(([agentId, rows]) =>
  rows.map(([id, community, address, district, price, areaM2, rooms, overrides]) => ({
    ...({ kind: 'sale', propertyType: 'apartment', status: 'published' } as const),
    ...overrides,
    ...{ id, agentId, community, address, district, price, areaM2, rooms },
  })),
);

function listPhotoNames(propertyType: PropertyType, index: number): string[] {
  if (propertyType !== 'apartment' && propertyType !== 'villa') return [`${propertyType}-1`, 'tower-1', 'study-1'];
  const rooms = [
    `living-room-${(index % 4) + 1}`,
    `bedroom-${(index % 3) + 1}`,
    `kitchen-${(index % 2) + 1}`,
    'dining-room-1',
  ];
  if (index % 8 > 3) rooms.reverse();
  return [...(propertyType === 'villa' ? ['villa-1'] : []), ...rooms, 'bathroom-1', 'study-1', 'tower-1'];
}

function buildHomeFields(community: string, rooms: number, index: number): Partial<Listing> {
  return {
    title: `${community} 南北通透${rooms}房 精装修`,
    description: `${community}位于成熟居住区，楼间距宽，全天采光充足。户型方正，动静分区，客厅连着南向阳台，厨房和卫生间都有窗。业主自住多年，保养良好，家具家电可以协商留下。小区人车分流，物业管理规范，周边商场、菜场、公园和医院齐全，看房请提前预约。`,
    halls: rooms > 2 ? 2 : 1,
    bathrooms: rooms > 2 ? 2 : 1,
    orientations: ['south', 'north'],
    decoration: 'fine',
    yearBuilt: 2016 - index,
    hasLift: true,
    propertyOwnerName: index % 2 === 0 ? '孙先生' : '吴女士',
    building: `${index + 3}号楼`,
    unitNumber: `${12 - (index % 9)}02`,
    keyNotes: '钥匙在门店',
    viewingHours: '工作日18:00后，周末全天',
  };
}

export async function seedListings(context: SeedContext): Promise<void> {
  // Written last to first, so that the first listing is the most recently updated.
  for (const [index, { id, agentId, ...fields }] of [...DEMO_LISTINGS.entries()].reverse()) {
    const createdAt = context.getNowMs() - (95 - index * 4) * DAY_MS;
    const photoUrls = listPhotoNames(fields.propertyType, index).map((name) =>
      getSandboxMediaUrl(context.address, `${name}.jpg`),
    );
    const isHomeForSale = fields.kind === 'sale' && fields.rooms !== null;
    const priceHistory = [{ price: fields.price, at: createdAt + 20 * DAY_MS }];
    if (isHomeForSale) priceHistory.unshift({ price: fields.price + 220_000, at: createdAt });
    const phone = String(13_700_002_615 + index * 431);
    const phoneDocument: PhoneDocument = { agentId, collection: 'listings', recordId: id, phone };
    await context.db.doc(getPhonePath('listings', id)).set(phoneDocument);
    const listing: RecordContent<Listing> = {
      ...buildEmptyListingContent(SHANGHAI),
      description: `${fields.community}，产权清晰，随时可看。`,
      floor: 12 - (index % 9),
      totalFloors: 18,
      location: { latitude: 31.2155 + index * 0.002, longitude: 121.5445 - index * 0.006 },
      photoUrls,
      thumbnailUrls: photoUrls,
      propertyOwnerPhoneMasked: maskPhone(phone),
      createdAt,
      ...(fields.rooms && buildHomeFields(fields.community, fields.rooms, index)),
      ...(isHomeForSale && { holdingPeriod: 'fiveYears', isOnlyHome: index % 2 === 0 }),
      ...(fields.status !== 'draft' && { publishedAt: createdAt, priceHistory }),
      ...fields,
    };
    await writeRecord(context, 'listings', { id, agentId }, { ...listing, qualityScore: getQualityScore(listing) });
  }
}

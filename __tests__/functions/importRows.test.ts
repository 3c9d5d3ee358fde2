import { LANGUAGES } from '@/domain/language';
import { buildEmptyListingContent, listingContentSchema } from '@/domain/listings/listing';
import { SHANGHAI } from '@/domain/regions';
import { RECORD_TYPES } from '@/domain/spreadsheets/contracts';
import { COLUMNS_BY_RECORD_TYPE } from '@/domain/spreadsheets/formats';
import { detectColumnMapping } from '@/domain/spreadsheets/table';
import { TEMPLATE_HEADERS } from '@/domain/spreadsheets/template';
import { buildExportRows, buildWorkbook } from '@/domain/spreadsheets/workbook';
import { setContactPhone } from '@/functions/src/contacts/setContactPhone';
import { setListingStatus } from '@/functions/src/listings/setListingStatus';

import { buildClient, buildListing } from '../support/builders';
import { setUpImport } from '../support/spreadsheets';

const LISTINGS_CSV =
  '小区,区,总价,面积,户型,楼层\n滨江花园,浦东,928万,118,3室2厅1卫,12/18\n梧桐苑,徐汇,650万,76,2室1厅1卫,6/18';

async function previewRow(recordType, header, cell, options?) {
  const { previewFile } = await setUpImport();
  const nameHeader = recordType === 'clients' ? '姓名' : '小区';
  return (await previewFile(recordType, `${nameHeader}\t${header}\n名称\t${cell}`, options)).rows[0];
}

describe('values', () => {
  test.each([
    ['总价', '1.2亿', { kind: 'sale', price: 120_000_000 }],
    ['挂牌总价_万元', '300.0', { price: 3_000_000 }],
    ['总价', '5200000', { price: 5_200_000 }],
    ['价格(万)', '6500元/月', { kind: 'rent', price: 6500 }],
    ['租金', '6500', { kind: 'rent', price: 6500 }],
    ['总价', '暂无', { price: null }],
    ['面积', '', { areaM2: null }],
    ['面积', '89.5平米', { areaM2: 89.5 }],
    ['户型', '3室2厅1卫', { rooms: 3, halls: 2, bathrooms: 1 }],
    ['楼层', '中楼层(共18层)', { floor: null, floorBand: 'middle', totalFloors: 18 }],
    ['建成年份', '2009.0', { yearBuilt: 2009 }],
    ['价格(元/㎡)', '78644', { price: null, privateNotes: '价格(元/㎡): 78644' }],
    ['装修', '部分翻新', { decoration: null, privateNotes: '装修: 部分翻新' }],
    ['租客', '李先生 13900004821', { privateNotes: '租客: 李先生 139****4821' }],
  ])('reads the listing column %s with "%s"', async (header, cell, expectedFields) => {
    expect((await previewRow('listings', header, cell)).record).toMatchObject(expectedFields);
  });

  test('lets priceUnit override the header', async () => {
    expect((await previewRow('listings', '总价(万)', '880000', { priceUnit: 'yuan' })).record.price).toBe(880_000);
  });

  test.each([
    ['clients', '电话', '1.38E+10', 'damagedPhone'],
    ['clients', '电话', '1380013800', 'invalidPhone'],
    ['clients', '预算', '很多', 'unreadableValue'],
    ['listings', '楼层', '6月18日', 'convertedToDate'],
    ['listings', '区域', '火星', 'unknownRegion'],
    ['listings', '面积', '-5', 'outOfRange'],
    ['listings', '总价', '520\t000', 'extraCells'],
  ])('rejects a row of %s whose %s is "%s"', async (recordType, header, cell, reason) => {
    expect(await previewRow(recordType, header, cell)).toMatchObject({ status: 'rejected', reason });
  });

  test('returns no raw number in the preview', async () => {
    const { previewFile } = await setUpImport();

    const preview = await previewFile(
      'clients',
      '姓名,电话,备注,其他\n周先生,13900004821,妻 13900004822,13900004823\n林,1390000482',
    );

    expect(JSON.stringify(preview)).not.toContain('1390000');
  });

  test.each(RECORD_TYPES.flatMap((recordType) => LANGUAGES.map((language) => [recordType, language])))(
    'maps every column of the %s template in %s',
    (recordType, language) => {
      const headers = TEMPLATE_HEADERS[recordType][language];

      const mapping = detectColumnMapping(headers, COLUMNS_BY_RECORD_TYPE[recordType]);

      expect(Object.values(mapping).sort((left, right) => left - right)).toEqual([...headers.keys()]);
    },
  );
});

describe('duplicates', () => {
  test('gives every data row one status', async () => {
    const { importFile } = await setUpImport();

    const counts = await importFile(
      'clients',
      '姓名,电话\n周先生,13900004821\n老周,139 0000 4821\n,13700001234\n合计,3',
    );

    expect(counts).toEqual({ valid: 1, duplicate: 1, rejected: 2 });
  });

  test("finds an existing client by the client's number", async () => {
    const { previewFile, seedRecord, dependencies, agent } = await setUpImport();
    const client = await seedRecord('clients', buildClient({ agentId: agent.id }));
    await setContactPhone(dependencies, { collection: 'clients', recordId: client.id, phone: '13900004821' }, agent);

    const { rows } = await previewFile('clients', '姓名,电话\n周先生,+8613900004821');

    expect(rows).toMatchObject([{ status: 'duplicate', reason: 'duplicateOfRecord' }]);
  });

  test('adds nothing when the file is imported again after a price change', async () => {
    const { importFile, listRecords, agent, db } = await setUpImport();
    await importFile('listings', LISTINGS_CSV);
    const [listing] = await listRecords('listings', agent.id);
    await db.doc(`listings/${listing.id}`).update({ price: 1_000_000 });

    expect(await importFile('listings', LISTINGS_CSV)).toEqual({ valid: 0, duplicate: 2, rejected: 0 });
  });

  test('imports a deleted listing again under a new id', async () => {
    const { importFile, listRecords, agent, dependencies } = await setUpImport();
    await importFile('listings', LISTINGS_CSV);
    const [listing] = await listRecords('listings', agent.id);
    await setListingStatus(dependencies, { listingId: listing.id, status: 'removed' }, agent);

    await importFile('listings', LISTINGS_CSV);

    expect((await listRecords('listings', agent.id)).map(({ status }) => status).sort()).toEqual([
      'draft',
      'draft',
      'removed',
    ]);
  });

  test('adds only the missing rows after an interruption', async () => {
    const { importFile, db } = await setUpImport();
    const content = [
      '姓名,电话',
      ...Array.from({ length: 150 }, (_, index) => `客户${index},${13_900_000_000 + index}`),
    ].join('\n');
    const firstBatch = db.batch();
    const createBatch = jest
      .spyOn(db, 'batch')
      .mockReturnValueOnce(firstBatch)
      .mockImplementationOnce(() => {
        throw new Error('interrupted');
      });
    await importFile('clients', content).catch(() => createBatch.mockRestore());

    expect(await importFile('clients', content)).toEqual({ valid: 50, duplicate: 100, rejected: 0 });
  });
});

describe('writes', () => {
  test('takes no server-only field from the file', async () => {
    const { importFile, listRecords, agent } = await setUpImport();

    await importFile('listings', '小区,agentId,qualityScore,portalRef,发布状态\n滨江花园,other-agent,100,P-1,已发布');

    const [listing] = await listRecords('listings', agent.id);
    expect(listing).toMatchObject({ agentId: agent.id, status: 'draft', qualityScore: 0 });
    expect(listing).not.toHaveProperty('portalRef');
  });

  test('refuses a mapping to a server-only field', async () => {
    const { importFile } = await setUpImport();

    const result = importFile('listings', LISTINGS_CSV, { columnMapping: { community: 0, qualityScore: 3 } });

    await expect(result).rejects.toMatchObject({ code: 'invalidInput' });
  });

  test('stores the raw number in the server-only collection', async () => {
    const { importFile, listRecords, readDocument, agent } = await setUpImport();

    await importFile('clients', '姓名,电话\n周先生,139-0000-4821');

    const [client] = await listRecords('clients', agent.id);
    expect(await readDocument(`phones/clients_${client.id}`)).toMatchObject({
      agentId: agent.id,
      phone: '13900004821',
    });
  });

  test.each(LANGUAGES)('imports a listing exported in %s without loss', async (language) => {
    const { previewFile } = await setUpImport();
    const listings = [
      buildListing({
        photoUrls: [],
        price: 9_285_501,
        areaM2: 118.35,
        title: '=1+1',
        description: '第一行 <b>&\n@第二行 _x0041_ 🏠',
        floor: -1,
        floorBand: 'bottom',
        bathrooms: 0,
        orientations: ['east', 'south', 'northwest'],
        decoration: 'bare',
        yearBuilt: 1923,
        hasLift: false,
        holdingPeriod: 'twoYears',
        isOnlyHome: true,
        listingVerificationNumber: '013800138000',
        building: '03',
        unitNumber: '6/18',
        propertyOwnerName: '+孙',
        keyNotes: '暂无',
        viewingHours: '-',
        privateNotes: '"急售", 可谈',
      }),
      buildListing({
        photoUrls: [],
        kind: 'rent',
        rentalType: 'shared',
        propertyType: 'parking',
        price: 80,
        city: '330900',
        district: '330903',
      }),
      buildListing({ ...buildEmptyListingContent(SHANGHAI), status: 'draft', address: '浦明路' }),
    ];

    const { rows } = await previewFile(
      'listings',
      buildWorkbook(buildExportRows(Object.values(COLUMNS_BY_RECORD_TYPE.listings), listings, language)),
    );

    expect(rows.map(({ record }) => record)).toMatchObject(
      listings.map((listing) => listingContentSchema.parse(listing)),
    );
  });
});

import { strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';

import { buildWorkbook } from '@/domain/spreadsheets/workbook';

import { setUpImport } from '../support/spreadsheets';

const CLEAN_CSV = '姓名,电话,预算,意向区域\n周先生,13900004821,800-1000万,浦东新区\n林女士,13700001234,650万,徐汇区\n';
const CLEAN_ROWS = CLEAN_CSV.trim()
  .split('\n')
  .map((line) => line.split(','));
const EXPECTED_CLIENTS = [
  {
    name: '周先生',
    phoneMasked: '139****4821',
    budgetMin: 8_000_000,
    budgetMax: 10_000_000,
    districts: ['310115'],
    notes: '',
  },
  {
    name: '林女士',
    phoneMasked: '137****1234',
    budgetMin: null,
    budgetMax: 6_500_000,
    districts: ['310104'],
    notes: '',
  },
];

let previewFile;
beforeAll(async () => ({ previewFile } = await setUpImport()));

function replaceWorksheet(sheetData) {
  const worksheet = strToU8(`<worksheet><sheetData>${sheetData}</sheetData></worksheet>`);
  return zipSync({ ...unzipSync(buildWorkbook(CLEAN_ROWS)), 'xl/worksheets/sheet1.xml': worksheet }, { level: 1 });
}

test.each([
  ['UTF-8', CLEAN_CSV],
  ['UTF-8 with a BOM', `\ufeff${CLEAN_CSV}`],
  ['GBK', iconv.encode(CLEAN_CSV, 'gbk')],
  ['UTF-16LE', iconv.encode(CLEAN_CSV.replaceAll(',', '\t'), 'utf-16le', { addBOM: true })],
  ['UTF-16BE', iconv.encode(CLEAN_CSV, 'utf-16be', { addBOM: true })],
  ['CRLF line ends', CLEAN_CSV.replaceAll('\n', '\r\n')],
  ['semicolons', `sep=;\n${CLEAN_CSV.replaceAll(',', ';')}`],
  ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
  ['full-width commas', CLEAN_CSV.replaceAll(',', '，')],
  ['a title above the header', `客户登记表, 2027年1月\n\n${CLEAN_CSV.replaceAll(',', '\t')}`],
  ['empty rows', CLEAN_CSV.replaceAll('\n', '\n\n,,,\n')],
  ['full-width digits', CLEAN_CSV.replace('13900004821,800-1000', '１３９００００４８２１,８００－１０００')],
  ['+86 and hyphens', CLEAN_CSV.replace('13900004821', '+86 139-0000-4821')],
  ['a phone kept as text by a formula', CLEAN_CSV.replace('13900004821', '="13900004821"')],
  ['the unit in the header', CLEAN_CSV.replaceAll('万', '').replace('预算', '预算（万元）')],
  ['no unit', CLEAN_CSV.replaceAll('万', '')],
  ['districts without their suffix', CLEAN_CSV.replace('浦东新区', '浦东').replace('徐汇区', '徐汇')],
  ['English headers', CLEAN_CSV.replace('姓名,电话,预算,意向区域', 'NAME,phone_number,Budget,District')],
  ['.xlsx', buildWorkbook(CLEAN_ROWS)],
  ['.xlsx with phones as numbers', buildWorkbook(CLEAN_ROWS.map((cells) => cells.map((cell) => Number(cell) || cell)))],
])('reads a file saved with %s', async (_form, content) => {
  const { rows } = await previewFile('clients', content);

  expect(rows.map(({ record }) => record)).toMatchObject(EXPECTED_CLIENTS);
});

test('numbers rows as the spreadsheet program does', async () => {
  const { rows } = await previewFile('clients', buildWorkbook([['客户登记表'], [], CLEAN_ROWS[0], [], CLEAN_ROWS[1]]));

  expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([5]);
});

test('keeps the first row of a file without a header', async () => {
  const { rows } = await previewFile('clients', '周先生\t13900004821', { columnMapping: { name: 0, phone: 1 } });

  expect(rows).toMatchObject([{ rowNumber: 1, status: 'valid', record: { name: '周先生' } }]);
});

test.each([
  ['an .xls file', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'legacySpreadsheet'],
  ['a picture', () => Buffer.from('ffd8ffe000104a46', 'hex'), 'fileIsPicture'],
  ['a PDF', () => '%PDF-1.7', 'notSpreadsheet'],
  ['a truncated .xlsx file', () => buildWorkbook(CLEAN_ROWS).slice(0, 500), 'notSpreadsheet'],
  ['a zip file without a workbook', () => zipSync({ 'word/document.xml': strToU8('<document/>') }), 'notSpreadsheet'],
  ['an empty file', () => '', 'emptySpreadsheet'],
  ['a header without rows', () => '姓名,电话\n', 'emptySpreadsheet'],
  ['an unmatched quotation mark', () => '姓名,备注\n周先生,"急\n林女士,', 'unclosedQuote'],
  ['more than 5 MB', () => Buffer.alloc(5 * 1024 * 1024 + 1, 'a'), 'spreadsheetTooLarge'],
  ['10,001 rows', () => `姓名\n${'周先生\n'.repeat(10_001)}`, 'tooManyRows'],
  ['a workbook that unpacks to 45 MB', () => replaceWorksheet(' '.repeat(45_000_000)), 'spreadsheetUnpacksTooLarge'],
  ['a value in the last column', () => replaceWorksheet('<row r="1"><c r="XFD1"><v>1</v></c></row>'), 'tooManyColumns'],
  [
    'a value in the last row',
    () => replaceWorksheet('<row r="1048576"><c r="A1048576"><v>1</v></c></row>'),
    'tooManyRows',
  ],
])('refuses %s', async (_description, buildContent, expectedCode) => {
  await expect(previewFile('clients', buildContent())).rejects.toMatchObject({ code: expectedCode });
});

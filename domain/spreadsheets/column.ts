import type { Language } from '../language';
import type { ListingKind } from '../listings/listing';
import { normalizeValueText, parseNumber, parsePrice, type PriceUnit } from '../parsing/numbers';
import { isPlausiblePhone, normalizePhone } from '../phone';
import { maskPhonesInText } from '../phonesInText';
import { getName, type Choices, type Names } from './choices';
import type { RejectionReason } from './contracts';

/** No home sells below this many yuan, and hardly any above this many 万. */
const MIN_SALE_PRICE_YUAN = 50_000;
/** No rent is below this many yuan a month. */
const MIN_RENT_YUAN = 100;

export type Cell = string | number | null;

export interface CellContext<Content> {
  /** What the earlier columns of the row have set. */
  content: Content;
  header: string;
  agentCity: string;
  priceUnit: PriceUnit | null;
}

/** `keepsText` also copies the cell into the notes, because the fields do not hold all of it. */
export type CellResult<Content> = (Partial<Content> & { phone?: string; keepsText?: true }) | RejectionReason;

export interface ExportColumn<Item> {
  headers: Names;
  writeCell?: (item: Item, language: Language) => Cell;
}

/** One field's headers, how an import reads its cell, and how an export writes it. */
export interface Column<Content, Item = Content> extends ExportColumn<Item> {
  readCell: (text: string, context: CellContext<Content>) => CellResult<Content>;
  /** In the agent's own notes, 待定 or 暂无 is text to keep and not an unknown value. */
  isFreeText?: boolean;
}

function buildFields<Content>(field: keyof Content, value: unknown): CellResult<Content> {
  return { [field]: value } as CellResult<Content>;
}

export function keepText<Content>(): CellResult<Content> {
  return { keepsText: true } as CellResult<Content>;
}

export function buildTextColumn<Content>(field: keyof Content, headers: Names): Column<Content> {
  return {
    headers,
    readCell: (text) => buildFields(field, maskPhonesInText(text).text),
    writeCell: (item) => maskPhonesInText(String(item[field])).text,
  };
}

export function buildFreeTextColumn<Content>(field: keyof Content, headers: Names): Column<Content> {
  return { ...buildTextColumn(field, headers), isFreeText: true };
}

export function buildNumberColumn<Content>(
  field: keyof Content,
  headers: Names,
  parseText: (text: string, context: CellContext<Content>) => number | null,
): Column<Content> {
  return {
    headers,
    readCell(text, context) {
      const value = parseText(text, context);
      return Number.isNaN(value) ? 'unreadableValue' : buildFields(field, value);
    },
    writeCell: (item) => (item[field] === null ? null : Number(item[field])),
  };
}

function findChoice<Value>(choices: Choices<Value>, text: string): Value | undefined {
  const name = normalizeValueText(text);
  return choices.find(([, names]) => names.some((candidate) => normalizeValueText(candidate) === name))?.[0];
}

export function formatChoice(choices: Choices<unknown>, value: unknown, language: Language): string | null {
  const names = choices.find(([candidate]) => candidate === value)?.[1];
  return names ? getName(names, language) : null;
}

/** A cell that names none of `choices` goes to the notes. */
export function buildChoiceColumn<Content>(
  field: keyof Content,
  headers: Names,
  choices: Choices<unknown>,
): Column<Content> {
  return {
    headers,
    readCell(text) {
      const value = findChoice(choices, text);
      return value === undefined ? keepText() : buildFields(field, value);
    },
    writeCell: (item, language) => formatChoice(choices, item[field], language),
  };
}

/** A masked number, as in an export, is unknown. Of several numbers the first is saved. */
export function readPhoneCell(text: string): { phone?: string; keepsText?: true } | RejectionReason {
  if (/\de\+?\d+$/i.test(text)) return 'damagedPhone';
  if (/^无$|\*{3}/.test(text)) return {};
  const phone = normalizePhone(text.replace(/^'|\.0{1,2}$|,(?=\d{3}\b)/g, ''));
  if (isPlausiblePhone(phone)) return { phone };
  const [firstPhone] = maskPhonesInText(text).phones;
  return firstPhone ? { phone: firstPhone, keepsText: true } : 'invalidPhone';
}

export function isMonthlyAmount(text: string, header: string): boolean {
  return /[/每]月|\/mo/.test(normalizeValueText(text + header));
}

function getHeaderUnit(header: string): PriceUnit | null {
  if (/万|\bw\b|wan|10k/i.test(header)) return 'wan';
  return /元|[¥￥]|yuan|cny|rmb/i.test(header) ? 'yuan' : null;
}

/** Takes the unit from the cell, then from the agent's choice, then from the header, then from the number's size. */
export function parseAmountCell(
  text: string,
  kind: ListingKind,
  { header, priceUnit }: Omit<CellContext<unknown>, 'content'>,
): number | null {
  const bareNumber = parseNumber(text) ?? NaN;
  if (!priceUnit && header.includes('亿') && bareNumber > 0) return parsePrice(`${text}亿`, 'yuan');
  const statedUnit = priceUnit ?? getHeaderUnit(header);
  if (kind === 'rent') return parsePrice(text, statedUnit === 'wan' && bareNumber < MIN_RENT_YUAN ? 'wan' : 'yuan');
  return parsePrice(text, statedUnit ?? (bareNumber < MIN_SALE_PRICE_YUAN ? 'wan' : 'yuan'));
}

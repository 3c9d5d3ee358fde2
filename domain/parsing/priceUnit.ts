import type { Language } from '../language';
import type { ListingKind } from '../listings/listing';
import type { PriceUnit } from './numbers';

/** In Chinese a sale price is typed in 万. Every other price is typed in yuan. */
export function getInputPriceUnit(kind: ListingKind, language: Language): PriceUnit {
  return kind === 'sale' && language === 'zh' ? 'wan' : 'yuan';
}

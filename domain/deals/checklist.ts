import { AppError } from '../errors';
import type { ListingKind } from '../listings/listing';
import { buildRequiredTextSchema } from '../schemas';
import { OPEN_DEAL_STAGES, type ChecklistItem, type Deal, type DealStage, type OpenDealStage } from './deal';
import { getNextStage, listDealStages } from './stages';

export const MAX_CHECKLIST_LENGTH = 80;
export const customItemSchema = buildRequiredTextSchema(100);

const STANDARD_ITEMS = {
  sale: {
    deposit: ['titleSearch', 'coOwnerConsent', 'buyerEligibility', 'brokerageAgreement', 'depositReceipt'],
    contract: ['listingVerification', 'onlineFiling', 'escrow'],
    loan: ['incomeProof', 'valuation', 'loanAgreement', 'loanApproval', 'sellerMortgage'],
    transfer: ['taxAssessment', 'deedTax', 'titleCertificate', 'loanPayout'],
    handover: [
      'inspection',
      'meterReadings',
      'propertyFees',
      'householdRegister',
      'keys',
      'finalPayment',
      'commission',
    ],
  },
  rent: {
    deposit: ['tenantId', 'leaseTerms', 'depositReceipt'],
    contract: ['leaseSigning', 'securityDeposit', 'leaseFiling'],
    loan: [],
    transfer: [],
    handover: ['inventory', 'meterReadings', 'keys', 'commission'],
  },
} as const satisfies Record<ListingKind, Record<OpenDealStage, string[]>>;

type StandardItemKey = (typeof STANDARD_ITEMS)[ListingKind][OpenDealStage][number];

export function buildChecklist(kind: ListingKind): ChecklistItem[] {
  return OPEN_DEAL_STAGES.flatMap((stage) =>
    STANDARD_ITEMS[kind][stage].map((item) => ({ stage, item, isCustom: false, done: false, doneAt: null })),
  );
}

/** Returns undefined for an item that the agent added, even when its text equals a key. */
export function getStandardItemKey({ stage, item, isCustom }: ChecklistItem): StandardItemKey | undefined {
  if (isCustom) return undefined;
  return [...STANDARD_ITEMS.sale[stage], ...STANDARD_ITEMS.rent[stage]].find((key) => key === item);
}

/** Lists the items of `stage` that apply: a cash sale has no loan to pay out. */
export function listStageItems(deal: Pick<Deal, 'checklist' | 'hasLoan'>, stage: DealStage): ChecklistItem[] {
  return deal.checklist.filter(
    (item) => item.stage === stage && (deal.hasLoan || getStandardItemKey(item) !== 'loanPayout'),
  );
}

/** Lists the unticked items to confirm before moving forward: those of the stage, or of every stage before `done`. */
export function listOpenItems(deal: Deal): ChecklistItem[] {
  const stages = getNextStage(deal) === 'done' ? listDealStages(deal) : [deal.stage];
  return stages.flatMap((stage) => listStageItems(deal, stage)).filter(({ done }) => !done);
}

export function countDoneItems(items: ChecklistItem[]): number {
  return items.filter(({ done }) => done).length;
}

function markItems(
  checklist: ChecklistItem[],
  isTarget: (item: ChecklistItem) => boolean,
  done: boolean,
  nowMs: number,
): ChecklistItem[] {
  return checklist.map((item) => (isTarget(item) ? { ...item, done, doneAt: done ? nowMs : null } : item));
}

function isCommissionItem(item: ChecklistItem): boolean {
  return getStandardItemKey(item) === 'commission';
}

/** `isCommissionReceived` and the `commission` item record the same fact, so they change together. */
export function getCommissionChanges(deal: Deal, isReceived: boolean, nowMs: number): Partial<Deal> {
  const checklist = markItems(deal.checklist, isCommissionItem, isReceived, nowMs);
  return { checklist, isCommissionReceived: isReceived };
}

/** `target` must be an element of `deal.checklist`. */
export function getItemToggleChanges(deal: Deal, target: ChecklistItem, nowMs: number): Partial<Deal> {
  if (isCommissionItem(target)) return getCommissionChanges(deal, !target.done, nowMs);
  return { checklist: markItems(deal.checklist, (item) => item === target, !target.done, nowMs) };
}

export function addCustomItem(checklist: ChecklistItem[], stage: OpenDealStage, text: string): ChecklistItem[] {
  if (checklist.length >= MAX_CHECKLIST_LENGTH) {
    throw new AppError('checklistFull', `checklist has reached its maximum length (${MAX_CHECKLIST_LENGTH})`);
  }
  if (checklist.some((item) => item.stage === stage && item.item === text)) {
    throw new AppError('duplicateChecklistItem', `stage (${stage}) already has an item with this text`);
  }
  return [...checklist, { stage, item: text, isCustom: true, done: false, doneAt: null }];
}

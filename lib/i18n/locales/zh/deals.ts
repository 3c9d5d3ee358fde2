import type { Translation } from '../../translation';
import type { deals as english } from '../en/deals';

export const deals: Translation<typeof english> = {
  errors: {
    dealClosed: '这笔交易已完成或已取消。',
    listingHasDoneDeal: '这套房源已有另一笔交易完成。',
    checklistFull: '待办事项已满，请先删除一项自己添加的事项。',
    duplicateChecklistItem: '清单里已有这一项。',
    leaseEndBeforeStart: '到期日需晚于起租日。',
  },
};

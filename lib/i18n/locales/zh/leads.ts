import type { Translation } from '../../translation';
import type { leads as english } from '../en/leads';

export const leads: Translation<typeof english> = {
  title: '线索',
  claim: '认领',
  dismiss: '忽略',
  dismissed: '已忽略这条线索',
  restore: '恢复',
  claimAndCall: '认领并拨打电话',
  claimAndChat: '认领并聊天',
  newProspect: {
    sale: '{{district}}有新买家',
    rent: '{{district}}有新租客',
  },
  matchCount_other: '匹配{{count}}套',
  moreMatches_other: '展开其余{{count}}套',
  hoursLeft: '剩{{hours}}小时',
  minutesLeft: '剩{{minutes}}分钟',
  events: {
    view_other: '浏览{{count}}套',
    save_other: '收藏{{count}}套',
    enquiry_other: '咨询{{count}}套',
  },
  matchedByListings_other: '{{count}}套房源符合需求',
  matchedByDistrict: '{{district}}在服务区域内',
  outcomes: {
    won: '已认领',
    claimed: '已被他人认领',
    dismissed: '已忽略',
    expired: '已过期',
  },
  empty: '有买家匹配你的服务区域时，线索会出现在这里',
  emptyMessage: '有匹配房源，就能优先收到。',
  publishListing: '发布房源',
  contactOff: '你的名片已关闭联系方式，不会收到新线索。',
  openCard: '去开启',
  errors: {
    alreadyClaimed: '这条线索已被其他经纪人认领。',
    leadExpired: '这条线索已过期。',
    leadDismissed: '你已忽略这条线索，请先恢复。',
  },
};

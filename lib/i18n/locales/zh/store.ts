import type { Translation } from '../../translation';
import type { store as english } from '../en/store';

export const store: Translation<typeof english> = {
  title: '我的门店',
  manager: '店长',
  memberCount_other: '成员（{{count}}人）',
  memberActions: '{{name}}的更多操作',
  sortBy: '排序方式',
  defaultSort: '按佣金排序',
  totalsScope: {
    manager: '全店业绩',
    agent: '我的业绩',
  },
  totals: {
    listings: '新增房源',
    clients: '新增客源',
    leads: '线索推送',
    unansweredLeads: '未响应推送',
    viewings: '带看',
    deals: '成交',
    commission: '佣金',
  },
  leadOffersNote: '同一条线索推送给多名成员时，每人各计一次。',
  totalsNote: '未响应推送包括待认领和超时未认领的线索。带看、成交和佣金在完成后计入。',
  managerAccess: '店长可以查看你的房源、线索、客源、推广、交易和数据，但不能修改。聊天和钱包仅你自己可见。',
  links: {
    results: '查看效果数据',
    listings: '查看房源',
    leads: '查看线索',
    clients: '查看客源',
    promotions: '查看推广',
    deals: '查看交易',
  },
  entry: {
    title: '你目前是独立经纪人',
    message: '可以加入同事的门店，或创建自己的门店。房源和客源始终归你所有，退出门店也不受影响。',
    submit: {
      join: '加入门店',
      create: '创建门店',
    },
  },
  invitation: {
    action: '邀请经纪人',
    validUntil: '{{expiry}}前，凭此邀请码即可加入门店',
    message: '邀请你加入{{storeName}}：打开门牌，在“我的 › 我的门店”输入邀请码 {{code}}，{{expiry}}前有效。',
    replace: '更换邀请码',
    replaceHint: '当前邀请码将立即失效。',
  },
  remove: {
    action: '移出门店',
    title: '将{{name}}移出门店？',
    message: '其房源、客源和交易仍归本人所有，你将无法再查看。门店邀请码也会随之更换。',
    confirm: '确认移出',
    done: '已将{{name}}移出门店',
  },
  transfer: {
    action: '转让店长',
    title: '将店长转让给{{name}}？',
    message: '你将成为普通成员，无法再查看其他经纪人的数据。只有新店长可以再次转让。',
    confirm: '确认转让',
    done: '{{name}}已成为店长',
  },
  leave: {
    action: '退出门店',
    title: '退出{{name}}？',
    message: '你的数据全部保留，店长将无法再查看。重新加入需要邀请码。',
    confirm: '确认退出',
    done: '已退出{{name}}',
  },
  close: {
    action: '解散门店',
    title: '解散{{name}}？',
    message: '门店和邀请码将被删除，你的数据全部保留。',
    confirm: '确认解散',
    done: '已解散{{name}}',
  },
  errors: {
    alreadyInStore: '你已加入门店，请先退出。',
    managerOnly: '只有店长可以进行此操作。',
    notStoreMember: '该经纪人已不在你的门店。',
    storeNeedsManager: '退出前，请先将店长转让给其他成员。',
  },
};

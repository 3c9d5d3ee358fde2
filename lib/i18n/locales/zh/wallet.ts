import type { Translation } from '../../translation';
import type { wallet as english } from '../en/wallet';

export const wallet: Translation<typeof english> = {
  title: '钱包',
  balance: '钱包余额',
  currentBalance: '当前余额',
  balanceAfter: '充值后余额',
  topUp: '充值',
  spentToday: '今日花费',
  spentThisMonth: '本月花费',
  tabs: {
    charges: '点击扣费',
    topUps: '充值记录',
  },
  clickCount_other: '{{count}}次点击',
  notCharged: '未扣费',
  noChargeReasons: {
    pending: '推广未生效',
    paused: '推广已暂停',
    exhausted: '预算已用完',
    ended: '推广已结束',
    lowBalance: '余额不足',
    unknownPromotion: '无对应推广',
  },
  loadEarlier: '查看更早的记录',
  noCharges: '暂无扣费记录',
  noChargesMessage: '推广房源的每次点击和费用都会显示在这里。',
  openPromotions: '去推广',
  noTopUps: '暂无充值记录',
  noTopUpsMessage: '余额用于支付推广房源的点击费用。',
  amount: '充值金额',
  amountLimits: '单笔¥1至¥50,000',
  paymentNote: '付款在支付平台的页面完成。余额仅用于推广的点击扣费。',
  pay: '去支付',
  payAmount: '支付{{amount}}',
  payment: '支付结果',
  time: '创建时间',
  reference: '支付单号',
  continuePayment: '继续支付',
  topUpAgain: '重新充值',
  statuses: {
    pending: {
      label: '待支付',
      title: '等待支付结果',
      message: '如已付款，到账后余额会自动更新，可以先离开本页。',
    },
    paid: {
      label: '已到账',
      title: '充值成功',
      message: '金额已计入钱包余额。',
    },
    failed: {
      label: '支付失败',
      title: '支付未成功',
      message: '余额没有变化。如之后支付成功，仍会自动到账。',
    },
  },
  errors: {
    topUpOutOfRange: '请输入¥1至¥50,000之间的金额',
  },
};

import type { Translation } from '../../translation';
import type { home as english } from '../en/home';

export const home: Translation<typeof english> = {
  greetings: {
    morning: '{{name}}，早上好',
    afternoon: '{{name}}，下午好',
    evening: '{{name}}，晚上好',
  },
  newLeads: '今日新线索',
  unreadChats: '未读消息',
  spentToday: '今日花费',
  balance: '钱包余额',
  topUp: '充值',
  shortcuts: {
    publish: '发布房源',
    promotions: '推广',
    studio: '创作中心',
    deals: '交易',
    statistics: '数据',
    agenda: '日程',
    calculator: '房贷计算',
    card: '我的名片',
  },
  firstSteps: {
    title: '新手上路',
    progress: '{{doneCount}}/{{stepCount}}',
    listing: {
      title: '发布第一套房源',
      message: '三张照片加价格，就能匹配到买家',
    },
    clients: {
      title: '导入你的客源',
      message: '支持 Excel 和 WPS 表格',
    },
    card: {
      title: '完善个人名片',
      message: '添加头像和自我介绍',
    },
  },
  search: {
    title: '搜索房源和客源',
    placeholder: '小区、姓名或手机尾号',
    promptTitle: '房源客源，一搜即达',
    promptMessage: '也可以搜地址、标题和客户备注，离线同样可用。',
    listing: '房源',
    client: '客源',
  },
};

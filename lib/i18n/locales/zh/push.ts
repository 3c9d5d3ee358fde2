import type { Translation } from '../../translation';
import type { push as english } from '../en/push';

export const push: Translation<typeof english> = {
  title: '第一时间响应客户',
  reasons: {
    leads: {
      title: '新线索',
      message: '线索先到先得，及时认领。',
    },
    chats: {
      title: '消息和来电',
      message: '趁客户还在看房，及时回复。',
    },
    wallet: {
      title: '余额不足',
      message: '推广因余额不足暂停时立即提醒。',
    },
  },
  allow: '开启通知',
  notNow: '暂不开启',
};

import type { Translation } from '../../translation';
import type { statistics as english } from '../en/statistics';

export const statistics: Translation<typeof english> = {
  noData: '暂无数据',
};

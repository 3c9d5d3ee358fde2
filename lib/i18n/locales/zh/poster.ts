import type { Translation } from '../../translation';
import type { poster as english } from '../en/poster';

export const poster: Translation<typeof english> = {
  title: '分享房源',
  layouts: {
    cover: '大图海报',
    gallery: '多图海报',
  },
  share: '分享海报',
  copyText: '复制文案',
  changePhoto: '选择主图',
  photo: '海报照片',
  photoNumber: '第{{number}}张照片',
  photosFailed: '部分照片加载失败，没有放进海报。',
  privacyHint: '海报和文案不含业主信息、内部备注和电话号码',
  traded: '这套房源已成交。',
  forbiddenWording: '房源文案含有广告法禁用词：{{phrases}}。请先修改再分享。',
  layoutFact: '户型',
  priceOnRequest: '价格面议',
  invitation: '欢迎私信，预约看房',
  license: '从业信息卡号',
  tags: {
    twoYears: '满二',
    fiveYears: '满五',
    fiveYearsOnlyHome: '满五唯一',
    decoration: '{{decoration}}',
    lift: '有电梯',
    yearBuilt: '{{year}}年建',
  },
  textHeading: '【{{kind}}】{{name}}',
  textFact: '{{label}}：{{value}}',
};

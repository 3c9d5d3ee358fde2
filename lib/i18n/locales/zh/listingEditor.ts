import type { Translation } from '../../translation';
import type { listingEditor as english } from '../en/listingEditor';

export const listingEditor: Translation<typeof english> = {
  errors: {
    tooFewPhotos: '至少上传3张照片',
    tooManyPhotos: '最多上传30张照片',
    areaRequired: '请填写大于0的面积',
    priceRequired: '请填写大于0的价格',
    floorZero: '没有0层，地下一层请填-1',
    floorAboveTotal: '楼层不能高于总楼层',
  },
};

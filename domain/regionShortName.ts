const ETHNIC_GROUPS =
  '([满回畲苗瑶侗壮各黎羌彝藏水傣佤白怒土]|达斡尔|朝鲜|土家|仫佬|毛南|仡佬|布依|哈尼|纳西|拉祜|布朗|景颇|傈僳|独龙|普米|裕固|保安|东乡|撒拉)族' +
  '|(蒙古|哈萨克|柯尔克孜|塔吉克|锡伯|维吾尔)族?';
/** No official name has more than four groups. Without that bound, the time to match a long cell would be quadratic. */
const AUTONOMY_PATTERN = new RegExp(`(?<=.{2})(${ETHNIC_GROUPS}){0,4}(自治[州县旗区]|(?<=族)区?)$`);
const SUFFIX_PATTERN = /(?<=.{2})(特别行政区|新区|地区|街道|[省市区县镇])$/;

/** Zones keep their suffix, because the rest is the name of their city. The values are the English suffixes. */
export const ZONE_SUFFIXES = {
  高新区: 'High-tech Zone',
  经开区: 'Development Zone',
  工业园区: 'Industrial Park',
  产业园区: 'Industrial Park',
  化工园区: 'Chemical Park',
  管理区: 'Administration Area',
  示范区: 'Demonstration Zone',
  经济综合实验区: 'Economic Zone',
  风景名胜区: 'Scenic Area',
};

/** Returns the name that people use: 浦东 for 浦东新区, 大理 for 大理白族自治州, 合肥高新区 for 合肥高新技术产业开发区. */
export function shortenRegionName(officialName: string): string {
  const name = officialName.replace(/高新?技术(产业)?(开发|园)区$/, '高新区').replace(/经济(技术)?开发区$/, '经开区');
  if (Object.keys(ZONE_SUFFIXES).some((suffix) => name.endsWith(suffix))) return name;
  return name.replace(AUTONOMY_PATTERN.test(name) ? AUTONOMY_PATTERN : SUFFIX_PATTERN, '');
}

const DURATION = '(?:\\d{1,3}|[一二两三四五六七八九十几]{1,3})\\s?分钟|半小时';
const TRAVEL_MODE = '步行|走路|驾车|开车|车程|骑行';
const DESTINATION = '地铁站?|地铁口|高铁站?|机场|市区|市中心|学校|商圈';

/**
 * 广告法 articles 9 and 26, and 房地产广告发布规定 articles 8, 16 and 18. Whole phrases are matched, because their
 * parts are lawful: 满五唯一 is a tax status, 最高层 a floor, and 通风水电 is not about 风水.
 */
const PATTERNS_BY_RULE = {
  superlative: [
    '国家级|世界级|最高级|最高端|最佳|最好(?!提前|先|预约)|最优|最便宜|最低价|最豪华|最划算|性价比最高|(?:全网|全市|全城|史上)最低',
    '顶级|绝版|独一无二|绝无仅有|(?:全国|全市|全城)(?:第一|唯一)',
    '\\b(?:the best|cheapest|lowest price)\\b',
  ],
  investmentReturn: [
    '(?:保证|必定|稳定|坐等|坐享)[升增]值|[升增]值(?:潜力|空间|快)|保值增值|投资回报率?|回报率|高回报',
    '买到即赚到|买到就是赚到|稳赚|包租(?![婆公])|返租',
    '\\bguaranteed (?:returns?|appreciation|yield)\\b',
  ],
  travelTime: [
    `(?:${TRAVEL_MODE})?(?:${DURATION})内?(?:即可|可|就|能)?(?:直达|到达|到|达|至)(?:${DESTINATION})?`,
    `(?:${TRAVEL_MODE}|${DESTINATION})(?:仅需|只需|只要|仅|约)?(?:${DURATION})|(?:${DURATION})(?:车程|路程|步行)`,
    "\\b\\d{1,3}[ -]?min(?:ute)?s?['’]? (?:walk|drive|ride|to|from)\\b",
  ],
  superstition: ['(?<![通新])风水(?:宝地)?|龙脉|旺财|聚财'],
  financing: ['(?:零|(?<![\\d.])0|免)首付|首付贷|首付分期|垫首付|包贷款', '\\b(?:zero|no) down payment\\b'],
  residencyOrSchool: ['(?:包|保证?|确保)(?:落户|入学|上学|上名校|学位)|(?:送|解决)(?:户口|学位)'],
};

type AdvertisingRule = keyof typeof PATTERNS_BY_RULE;

interface AdvertisingIssue {
  rule: AdvertisingRule;
  phrases: string[];
}

const MATCHERS = Object.entries(PATTERNS_BY_RULE).map(([rule, patterns]) => ({
  rule: rule as AdvertisingRule,
  pattern: new RegExp(patterns.join('|'), 'gi'),
}));

/** Lists each rule that the title or the description breaks, with the phrases that break it. */
export function listAdvertisingIssues({
  title,
  description,
}: {
  title: string;
  description: string;
}): AdvertisingIssue[] {
  const text = `${title}\n${description}`.normalize('NFKC');
  return MATCHERS.map(({ rule, pattern }) => ({ rule, phrases: [...new Set(text.match(pattern))] })).filter(
    ({ phrases }) => phrases.length > 0,
  );
}

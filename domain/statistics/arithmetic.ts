export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMedian(values: number[]): number | null {
  if (values.length === 0) return null;
  const sortedValues = [...values].sort((left, right) => left - right);
  const middleValues = sortedValues.slice(Math.ceil(values.length / 2) - 1, Math.floor(values.length / 2) + 1);
  return sumValues(middleValues) / middleValues.length;
}

/** Rounds to one decimal, as the screens show it. Returns null when a value is unknown or `baseValue` is zero. */
export function getChangePercent(value: number | null = null, baseValue: number | null = null): number | null {
  return value === null || !baseValue ? null : Math.round(((value - baseValue) / baseValue) * 1000) / 10;
}

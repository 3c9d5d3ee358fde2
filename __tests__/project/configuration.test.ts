import { readFileSync } from 'node:fs';

import { palettes } from '@/constants/tokens';
import { readFirebaseOptions } from '@/lib/api/firebaseOptions';
import { en } from '@/lib/i18n/locales/en';
import { zh } from '@/lib/i18n/locales/zh';
import { buildIndexes } from '@/scripts/buildIndexes';

jest.mock('expo/virtual/env', () => ({ env: process.env }));

function listPlaceholders(translations, prefix = '') {
  return Object.entries(translations).flatMap(([key, value]) => {
    if (typeof value !== 'string') return listPlaceholders(value, `${prefix}${key}.`);
    return key.endsWith('_one') ? [] : [...new Set(value.match(/{{\w+}}/g))].map((name) => `${prefix}${key} ${name}`);
  });
}

function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const [darker, lighter] = [firstColor, secondColor].map(getLuminance).sort((left, right) => left - right);
  return (lighter + 0.05) / (darker + 0.05);
}

test('firestore.indexes.json matches the declared queries (npm run indexes)', () => {
  expect(JSON.parse(readFileSync('firestore.indexes.json', 'utf8'))).toEqual(buildIndexes());
});

test('both languages use the same placeholders', () => {
  expect(listPlaceholders(zh).sort()).toEqual(listPlaceholders(en).sort());
});

test('names a missing Firebase setting', () => {
  delete process.env.EXPO_PUBLIC_FIREBASE_API_KEY;

  expect(readFirebaseOptions).toThrow('EXPO_PUBLIC_FIREBASE_API_KEY');
});

test.each(['light', 'dark'])('text has a contrast of 4.5 in the %s theme', (scheme) => {
  const colors = palettes[scheme];
  const pairs = [
    ...['primary', 'secondary', 'tertiary'].flatMap((text) =>
      ['page', 'surface', 'sunken'].map((background) => [text, background]),
    ),
    ...['brand', 'neutral', 'accent', 'success', 'warning', 'error', 'info'].map((tone) => [tone, `${tone}Tint`]),
    ['onFill', 'brandFill'],
    ['onFill', 'alertFill'],
  ];

  expect(pairs.filter(([text, background]) => getContrast(colors[text], colors[background]) < 4.5)).toEqual([]);
});

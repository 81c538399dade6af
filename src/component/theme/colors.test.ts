import type { ColorName } from './colors';
import { themes } from './theme';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function contrast(first: string, second: string) {
  const levels = [luminance(first), luminance(second)];
  return (Math.max(...levels) + 0.05) / (Math.min(...levels) + 0.05);
}

const grounds: ColorName[] = ['bg', 'surface', 'sunken'];
const textOnGround: [ColorName, ColorName[]][] = [
  ['text', [...grounds, 'accentSoft', 'dangerSoft']],
  ['muted', [...grounds, 'accentSoft', 'dangerSoft']],
  ['accent', [...grounds, 'accentSoft', 'dangerSoft']],
  ['danger', [...grounds, 'dangerSoft']],
  ['onAccent', ['accent', 'danger']],
  ['bg', ['text']],
  ['onSign', ['sign']],
  ['onSignMuted', ['sign']],
  ['onSignAccent', ['sign']],
];

test('the contrast formula gives black on white 21', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.values(themes))('the $scheme theme', ({ colors, bands }) => {
  test.each(textOnGround)('%s text is readable on %j', (text, behind) => {
    expect(behind.filter((ground) => contrast(colors[text], colors[ground]) < 4.5)).toEqual([]);
  });

  test.each(grounds)('an input outline stands out from %s', (ground) => {
    expect(contrast(colors.outline, colors[ground])).toBeGreaterThanOrEqual(3);
  });

  test.each(Object.entries(bands))('a %s bullet is readable', (_band, { fill, label }) => {
    expect(contrast(fill, label)).toBeGreaterThanOrEqual(4.5);
  });
});

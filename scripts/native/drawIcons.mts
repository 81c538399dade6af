/** Draws the app's mark into both native projects: `npx tsx scripts/native/drawIcons.mts`. Needs `rsvg-convert`. */
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { darkBands, lightColors } from '../../src/component/theme/colors';

interface Shape {
  fill: string;
  path: string;
}

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/NycLineTracker/Images.xcassets';
const GRID = 64;

/** A sign's white rule over the three wait bullets, standing in line. */
const mark: Shape[] = [
  { fill: lightColors.onSign, path: 'M5.5 19h53v3h-53z' },
  { fill: darkBands.short.fill, path: 'M5.5 37a8 8 0 1 0 16 0a8 8 0 1 0 -16 0z' },
  {
    fill: darkBands.medium.fill,
    path: 'M27.5 29h9a3.5 3.5 0 0 1 3.5 3.5v9a3.5 3.5 0 0 1 -3.5 3.5h-9a3.5 3.5 0 0 1 -3.5 -3.5v-9a3.5 3.5 0 0 1 3.5 -3.5z',
  },
  { fill: darkBands.long.fill, path: 'M47.2 29h6.6l4.7 4.7v6.6l-4.7 4.7h-6.6l-4.7 -4.7v-6.6z' },
];
const plate: Shape = { fill: lightColors.sign, path: 'M-4 32a36 36 0 1 0 72 0a36 36 0 1 0 -72 0z' };

function svg(size: number, margin: number): string {
  const box = [-margin, -margin, GRID + 2 * margin, GRID + 2 * margin].join(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${box}">
${mark.map(({ fill, path }) => `  <path fill="${fill}" d="${path}" />`).join('\n')}
</svg>
`;
}

function vectorDrawable(shapes: Shape[], dp: number, margin: number): string {
  const viewport = GRID + 2 * margin;
  const paths = shapes.map(
    ({ fill, path }) => `    <path android:fillColor="${fill}" android:pathData="${path}" />`,
  );
  return `<!-- Drawn by scripts/native/drawIcons.mts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="${dp}dp" android:height="${dp}dp"
  android:viewportWidth="${viewport}" android:viewportHeight="${viewport}">
  <group android:translateX="${margin}" android:translateY="${margin}">
${paths.join('\n')}
  </group>
</vector>
`;
}

// A launcher may mask all but the middle 66 of an adaptive icon's 108 dp.
writeFileSync(`${ANDROID}/drawable/ic_launcher_foreground.xml`, vectorDrawable(mark, 108, 24));
writeFileSync(`${ANDROID}/mipmap-anydpi/ic_launcher.xml`, vectorDrawable([plate, ...mark], 48, 6));
writeFileSync(`${ANDROID}/drawable/ic_notification.xml`, vectorDrawable(mark, 24, 0));
writeFileSync(`${IOS}/LaunchMark.imageset/mark.svg`, svg(160, 0));
// The App Store refuses an icon with transparency.
execFileSync(
  'rsvg-convert',
  ['--background-color', lightColors.sign, '--output', `${IOS}/AppIcon.appiconset/icon.png`],
  { input: svg(1024, 3) },
);

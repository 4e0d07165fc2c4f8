import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';

const SOURCE = 'assets/icon/icon.svg';
const TILE_COLOUR = '#2563EB';
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Plinthbook/Images.xcassets';
const WEB = 'web/public';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

interface Icon {
  file: string;
  pixels: number;
  /** The rounded tile, an opaque square for the system to cut, or the bars alone. */
  shape: 'tile' | 'square' | 'bars';
  /** The share of each side that is left clear for the system's mask. */
  margin?: number;
}

const ICONS: Icon[] = [
  ...Object.entries(DENSITIES).flatMap(([density, scale]): Icon[] => [
    {
      file: `${ANDROID}/mipmap-${density}/ic_launcher.png`,
      pixels: 48 * scale,
      shape: 'tile',
      margin: 1 / 24,
    },
    {
      file: `${ANDROID}/mipmap-${density}/ic_launcher_foreground.png`,
      pixels: 108 * scale,
      shape: 'bars',
      margin: 1 / 5,
    },
    {
      file: `${ANDROID}/drawable-${density}/ic_notification.png`,
      pixels: 24 * scale,
      shape: 'bars',
    },
    {
      file: `${ANDROID}/drawable-${density}/launch_mark.png`,
      pixels: 96 * scale,
      shape: 'tile',
    },
  ]),
  { file: `${IOS}/AppIcon.appiconset/icon.png`, pixels: 1024, shape: 'square' },
  {
    file: `${IOS}/LaunchMark.imageset/mark@2x.png`,
    pixels: 192,
    shape: 'tile',
  },
  {
    file: `${IOS}/LaunchMark.imageset/mark@3x.png`,
    pixels: 288,
    shape: 'tile',
  },
  // Chromium draws the icon again at each change of address, and an SVG costs it a whole document.
  { file: `${WEB}/favicon.png`, pixels: 48, shape: 'tile' },
  { file: `${WEB}/icon-192.png`, pixels: 192, shape: 'tile' },
  { file: `${WEB}/icon-512.png`, pixels: 512, shape: 'tile' },
  {
    file: `${WEB}/icon-maskable-512.png`,
    pixels: 512,
    shape: 'square',
    margin: 1 / 10,
  },
  { file: `${WEB}/apple-touch-icon.png`, pixels: 180, shape: 'square' },
];

async function draw({ file, pixels, shape, margin = 0 }: Icon): Promise<void> {
  const edge = Math.round(pixels * margin);
  const stylesheet = shape === 'tile' ? undefined : '#tile { display: none }';
  const artwork = await sharp(SOURCE, { svg: { stylesheet } })
    .resize(pixels - 2 * edge)
    .extend({
      top: edge,
      right: edge,
      bottom: edge,
      left: edge,
      background: 'transparent',
    })
    .toBuffer();
  await mkdir(dirname(file), { recursive: true });
  // Flattening also drops the alpha channel, which the App Store refuses.
  await sharp(artwork)
    .flatten(shape === 'square' && { background: TILE_COLOUR })
    .png({ compressionLevel: 9 })
    .toFile(file);
}

void Promise.all(ICONS.map(draw));

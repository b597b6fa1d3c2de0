import { chromium } from '@playwright/test';

import { DARK_PALETTE } from '@/theme/palette';
import { buildSegmentPath } from '@/theme/ringGeometry';

import { getChromiumOptions } from './chromium';

interface IconVariant {
  fileName: string;
  pixelSize: number;
  /** The ring's diameter as a fraction of the image. Android masks all but the inner 61%. */
  scale: number;
  isOpaque?: boolean;
  isMonochrome?: boolean;
}

const VARIANTS: IconVariant[] = [
  { fileName: 'icon.png', pixelSize: 1024, scale: 0.72, isOpaque: true },
  { fileName: 'adaptive-icon.png', pixelSize: 1024, scale: 0.52 },
  { fileName: 'monochrome-icon.png', pixelSize: 1024, scale: 0.52, isMonochrome: true },
  { fileName: 'notification-icon.png', pixelSize: 96, scale: 0.92, isMonochrome: true },
];

const RING = { size: 100, strokeWidth: 9, segmentCount: 10 };
const FILLED_SEGMENT_COUNT = 7;
const DROP_PATH = 'M50 26 C55 34 66 45 66 56 A16 16 0 0 1 34 56 C34 45 45 34 50 26 Z';

function buildIconSvg({ pixelSize, scale, isMonochrome }: IconVariant): string {
  const color = isMonochrome ? '#FFFFFF' : DARK_PALETTE.primary;
  const segments = Array.from({ length: RING.segmentCount }, (_, index) => {
    const opacity = index < FILLED_SEGMENT_COUNT ? 1 : 0.25;
    return `<path d="${buildSegmentPath(RING, index)}" opacity="${opacity}"/>`;
  });
  const viewSize = RING.size / scale;
  const origin = (RING.size - viewSize) / 2;
  return `<svg width="${pixelSize}" height="${pixelSize}" viewBox="${origin} ${origin} ${viewSize} ${viewSize}">
    <g fill="none" stroke="${color}" stroke-width="${RING.strokeWidth}" stroke-linecap="round">${segments.join('')}</g>
    <path d="${DROP_PATH}" fill="${color}"/>
  </svg>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions());
  const page = await browser.newPage();
  for (const variant of VARIANTS) {
    const background = variant.isOpaque ? DARK_PALETTE.background : 'transparent';
    await page.setContent(
      `<body style="margin:0;background:${background}">${buildIconSvg(variant)}`,
    );
    await page
      .locator('svg')
      .screenshot({ path: `assets/${variant.fileName}`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();

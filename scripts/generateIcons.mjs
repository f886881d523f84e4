// Draws the app icon and the launch mark, and writes every size into android/ and ios/.
import { chromium } from '@playwright/test';

const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Waxfolio/Images.xcassets';
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const IOS_ICON_SIZES = [40, 58, 60, 80, 87, 120, 180, 1024];

// Coordinates are relative to the centre of a 1024-unit icon.
const CARD = 'x="-220" y="-308" width="440" height="616" rx="48"';
const BACK_TRANSFORM = 'translate(-78 -6) rotate(-13)';
const FRONT_TRANSFORM = 'translate(58 14) rotate(6)';

/** A W whose last stroke rises like a price chart, above a card's name line. */
const drawArtwork = color => `
  <g fill="none" stroke="${color}" stroke-linecap="round" stroke-linejoin="round">
    <path d="M-146-88-80 92-8-52 56 92 132-150" stroke-width="54"/>
    <path d="M-146 208H60" stroke-width="34" opacity=".3"/>
  </g>
  <path d="M150-212 182-118 70-154Z" fill="${color}" stroke="${color}" stroke-width="22" stroke-linejoin="round"/>`;

const MARK = `
  <linearGradient id="gold" x2="0" y2="1">
    <stop stop-color="#FFD977"/><stop offset="1" stop-color="#F2A516"/>
  </linearGradient>
  <linearGradient id="paper" x2="0" y2="1">
    <stop stop-color="#FFFFFF"/><stop offset="1" stop-color="#E6F0FD"/>
  </linearGradient>
  <g style="filter: drop-shadow(0 14px 20px #04163A66)">
    <rect ${CARD} transform="${BACK_TRANSFORM}" fill="url(#gold)"/>
  </g>
  <g transform="${FRONT_TRANSFORM}">
    <rect ${CARD} fill="url(#paper)" style="filter: drop-shadow(-6px 14px 20px #04163A66)"/>
    ${drawArtwork('#1668D9')}
  </g>`;

const MONOCHROME_MARK = `
  <mask id="cutout">
    <rect ${CARD} transform="${BACK_TRANSFORM}" fill="white"/>
    <g transform="${FRONT_TRANSFORM}">
      <rect ${CARD} fill="white" stroke="black" stroke-width="44" paint-order="stroke"/>
      ${drawArtwork('black')}
    </g>
  </mask>
  <rect x="-512" y="-512" width="1024" height="1024" mask="url(#cutout)"/>`;

const drawIcon = cornerRadius => `
  <linearGradient id="blue" x2="0" y2="1">
    <stop stop-color="#2B84F5"/><stop offset="1" stop-color="#0C3F9A"/>
  </linearGradient>
  <rect x="-512" y="-512" width="1024" height="1024" rx="${cornerRadius}" fill="url(#blue)"/>
  ${MARK}`;

/** Launchers crop an adaptive icon to as little as a circle of 66 of its 108 dp. */
const fitSafeZone = content => `<g transform="scale(.64)">${content}</g>`;

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH,
});
const page = await browser.newPage();

const writeImage = async (path, size, content, { isOpaque = false } = {}) => {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(
    `<svg viewBox="-512 -512 1024 1024" style="position: fixed; inset: 0">${content}</svg>`,
  );
  await page.screenshot({ path, omitBackground: !isOpaque });
};

for (const size of IOS_ICON_SIZES) {
  const path = `${IOS_DIRECTORY}/AppIcon.appiconset/icon-${size}.png`;
  await writeImage(path, size, drawIcon(0), { isOpaque: true });
}
for (const size of [320, 480]) {
  await writeImage(
    `${IOS_DIRECTORY}/LaunchMark.imageset/mark-${size}.png`,
    size,
    MARK,
  );
}
for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  const prefix = `${ANDROID_DIRECTORY}/mipmap-${density}/ic_launcher`;
  await writeImage(`${prefix}.png`, 48 * scale, drawIcon(220));
  await writeImage(`${prefix}_foreground.png`, 108 * scale, fitSafeZone(MARK));
  await writeImage(
    `${prefix}_monochrome.png`,
    108 * scale,
    fitSafeZone(MONOCHROME_MARK),
  );
}
await browser.close();

import { mkdir, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { launchChromium } from '../chromium';
import { ICONS, iconSvg } from './icons';
import { lottieAnimation } from './lottie/animation';
import type { Part } from './part';
import { oak } from './stages/oak';
import { sapling } from './stages/sapling';
import { seed } from './stages/seed';
import { sprout } from './stages/sprout';
import { tree } from './stages/tree';
import { youngTree } from './stages/young-tree';

const STAGES = [
  { name: 'seed', parts: seed },
  { name: 'sprout', parts: sprout },
  { name: 'sapling', parts: sapling },
  { name: 'young-tree', parts: youngTree },
  { name: 'tree', parts: tree },
  { name: 'oak', parts: oak },
];

function assetPath(name: string): string {
  return fileURLToPath(new URL(`../../mobile/assets/${name}`, import.meta.url));
}

async function writeAnimation(name: string, before: Part[], after: Part[]): Promise<void> {
  const animation = lottieAnimation(name, before, after);

  await writeFile(assetPath(`tree/${name}.json`), JSON.stringify(animation));
}

async function drawTree(): Promise<void> {
  await mkdir(assetPath('tree'), { recursive: true });

  for (const [index, { name, parts }] of STAGES.entries()) {
    const before = STAGES[index - 1];

    await writeAnimation(name, parts, parts);
    if (before) await writeAnimation(`${name}-growing`, before.parts, parts);
  }
}

async function drawIcons(): Promise<void> {
  const browser = await launchChromium();

  try {
    const page = await browser.newPage();

    for (const icon of ICONS) {
      const path = assetPath(`${icon.name}.png`);

      await page.setContent(iconSvg(icon));
      await page.locator('svg').screenshot({ path, omitBackground: !icon.background });
    }
  } finally {
    await browser.close();
  }
}

await drawTree();
await drawIcons();

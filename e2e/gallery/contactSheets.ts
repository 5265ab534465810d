import { mkdir, rm, writeFile } from 'node:fs/promises';
import type { Browser } from '@playwright/test';

const OUTPUT_DIRECTORY = 'gallery';
const SHEET_SIZE = 10;
const SHEET_WIDTH = 2020;

const SHEET_STYLE = `
  body { display: flex; flex-wrap: wrap; gap: 12px; margin: 10px; background: #cad7d8; }
  figure { margin: 0; font: 600 15px/24px sans-serif; }
  img { display: block; border-radius: 16px; }
`;

export interface Capture {
  name: string;
  image: Buffer;
  /** In points. */
  width: number;
}

function renderFigure({ name, image, width }: Capture): string {
  const source = `data:image/png;base64,${image.toString('base64')}`;
  return `<figure><figcaption>${name}</figcaption><img width="${width}" src="${source}"></figure>`;
}

/** Replaces `gallery/<groupName>/` with numbered contact sheets and, in `screens/`, each capture. */
export async function writeContactSheets(browser: Browser, groupName: string, captures: Capture[]) {
  const directory = `${OUTPUT_DIRECTORY}/${groupName}`;
  await rm(directory, { recursive: true, force: true });
  await mkdir(`${directory}/screens`, { recursive: true });
  for (const { name, image } of captures) {
    await writeFile(`${directory}/screens/${name}.png`, image);
  }

  const viewport = { width: SHEET_WIDTH, height: 1 };
  const page = await browser.newPage({ viewport, isMobile: false, deviceScaleFactor: 1 });
  for (let index = 0; index * SHEET_SIZE < captures.length; index += 1) {
    const figures = captures.slice(index * SHEET_SIZE, (index + 1) * SHEET_SIZE).map(renderFigure);
    await page.setContent(`<style>${SHEET_STYLE}</style>${figures.join('')}`);
    await page.screenshot({ path: `${directory}/sheet-${index + 1}.png`, fullPage: true });
  }
  await page.close();
}

import path from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';
import { PIXELS_PER_POINT } from './variants';

const CELL = { width: 390, height: 844 };
const GAP = 16;
const CAPTION_HEIGHT = 28;
const COLUMN_COUNT = 5;
const IMAGES_PER_SHEET = 10;

async function createCell(imagePath: string, index: number): Promise<OverlayOptions[]> {
  const left = GAP + (index % COLUMN_COUNT) * (CELL.width + GAP);
  const top = GAP + Math.floor(index / COLUMN_COUNT) * (CAPTION_HEIGHT + CELL.height + GAP);
  const { width } = await sharp(imagePath).metadata();
  const image = await sharp(imagePath)
    .resize(width / PIXELS_PER_POINT)
    .toBuffer();
  const caption = { text: path.basename(imagePath, '.png'), font: 'sans 15', width: CELL.width, rgba: true };
  return [
    { input: { text: caption }, left, top },
    { input: image, left, top: top + CAPTION_HEIGHT },
  ];
}

/** Lays the images out side by side with their names, and returns the paths of the sheets. */
export async function writeContactSheets(imagePaths: string[], outputDirectory: string): Promise<string[]> {
  const sheetPaths: string[] = [];
  for (let start = 0; start < imagePaths.length; start += IMAGES_PER_SHEET) {
    const cells = await Promise.all(imagePaths.slice(start, start + IMAGES_PER_SHEET).map(createCell));
    const width = GAP + Math.min(cells.length, COLUMN_COUNT) * (CELL.width + GAP);
    const height = GAP + Math.ceil(cells.length / COLUMN_COUNT) * (CAPTION_HEIGHT + CELL.height + GAP);
    const sheetPath = path.join(outputDirectory, `sheet-${sheetPaths.length + 1}.png`);
    await sharp({ create: { width, height, channels: 3, background: '#c8c8c8' } })
      .composite(cells.flat())
      .toFile(sheetPath);
    sheetPaths.push(sheetPath);
  }
  return sheetPaths;
}

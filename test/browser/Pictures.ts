import type {Locator, Page} from '@playwright/test';

type PictureFile = {name: string; mimeType: string; buffer: Buffer};

/** Presses `button` and answers the file chooser that stands in for the photo library. */
export async function pickFiles(button: Locator, files: PictureFile[]) {
  const fileChooser = button.page().waitForEvent('filechooser');
  await button.click();
  await (await fileChooser).setFiles(files);
}

/** A picture of `text` on a solid background. */
export async function drawPicture(
  page: Page,
  options: {text: string; width: number; height: number; format: 'jpeg' | 'png'},
): Promise<PictureFile> {
  const base64 = await page.evaluate(({text, width, height, format}) => {
    const canvas = Object.assign(document.createElement('canvas'), {width, height});
    const context = canvas.getContext('2d') as CanvasRenderingContext2D;
    context.fillStyle = '#1D6FA5';
    context.fillRect(0, 0, width, height);
    context.fillStyle = '#FFFFFF';
    context.font = `bold ${height / 3}px sans-serif`;
    context.textAlign = 'center';
    context.textBaseline = 'middle';
    context.fillText(text, width / 2, height / 2);
    return canvas.toDataURL(`image/${format}`).split(',')[1] as string;
  }, options);
  const {format} = options;
  return {
    name: `picture.${format}`,
    mimeType: `image/${format}`,
    buffer: Buffer.from(base64, 'base64'),
  };
}

/** Marks a JPEG as a camera held upright does: to be shown rotated by 90° clockwise. */
export function addPortraitOrientation(jpeg: PictureFile): PictureFile {
  // An APP1 segment with one big-endian TIFF entry: tag 0x0112 (Orientation), value 6.
  const exifSegment = Buffer.from(
    'ffe10022457869660000' + '4d4d002a00000008' + '0001' + '011200030000000100060000' + '00000000',
    'hex',
  );
  const {buffer} = jpeg;
  return {...jpeg, buffer: Buffer.concat([buffer.subarray(0, 2), exifSegment, buffer.subarray(2)])};
}

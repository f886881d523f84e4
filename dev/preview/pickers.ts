import {
  fitPhotoSize,
  PHOTO_JPEG_QUALITY,
  type Documents,
  type Gallery,
} from '../../src/services/platform';

const chooseFile = (accept: string): Promise<File | null> =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });

export const gallery: Gallery = {
  pickPhoto: async () => {
    const file = await chooseFile('image/*');
    if (file === null) {
      return null;
    }
    const bitmap = await createImageBitmap(file);
    const { width, height } = fitPhotoSize(bitmap);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d')!;
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    const blob = await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: PHOTO_JPEG_QUALITY,
    });
    return { uri: URL.createObjectURL(blob) };
  },
};

export const documents: Documents = {
  pickCsv: async () => {
    const file = await chooseFile('.csv,.tsv,.txt');
    return file && { name: file.name, sizeBytes: file.size, uploadPart: file };
  },
  shareCsv: async (fileName, content) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
  },
};

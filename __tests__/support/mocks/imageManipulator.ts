import { readImageSize } from '../demoMedia';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

/** Tracks the size through `resize`, and returns the source file unchanged. */
export const ImageManipulator = {
  manipulate(uri: string) {
    let targetWidth: number | undefined;
    const context = {
      resize({ width }: { width: number }) {
        targetWidth = width;
        return context;
      },
      async renderAsync() {
        const original = readImageSize(uri);
        const width = targetWidth ?? original.width;
        const size = { width, height: Math.round((original.height * width) / original.width) };
        return { ...size, saveAsync: async () => ({ uri, ...size }), release: jest.fn() };
      },
      release: jest.fn(),
    };
    return context;
  },
};

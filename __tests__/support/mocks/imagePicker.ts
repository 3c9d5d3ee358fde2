import { getDemoAsset } from '../demoMedia';

export const launchImageLibraryAsync = jest.fn(async (): Promise<object> => ({ canceled: true, assets: null }));

/** Sets the demo files that the agent picks the next time the gallery opens. */
export function selectGalleryFiles(...fileNames: string[]) {
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets: fileNames.map(getDemoAsset) });
}

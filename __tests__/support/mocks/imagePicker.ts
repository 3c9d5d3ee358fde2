import { getDemoAsset } from '../demoMedia';

const CANCELED_RESULT = { canceled: true, assets: null };

export const launchImageLibraryAsync = jest.fn(async (): Promise<object> => CANCELED_RESULT);

/** Sets the demo files that the agent picks the next time the gallery opens. */
export function selectGalleryFiles(...fileNames: string[]) {
  // A failed attempt of the test may have left its selection unused.
  launchImageLibraryAsync.mockReset().mockResolvedValue(CANCELED_RESULT);
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets: fileNames.map(getDemoAsset) });
}

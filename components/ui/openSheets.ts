import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** In opening order. A screen reader may reach only the last one, because the others and the screen are covered. */
const useOpenSheets = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

export function useHasOpenSheet(): boolean {
  return useOpenSheets(({ sheetIds }) => sheetIds.length > 0);
}

/** Registers the calling sheet while `isOpen`, and returns whether it is the top one. */
export function useIsTopSheet(isOpen: boolean): boolean {
  const sheetId = useId();

  useEffect(() => {
    if (!isOpen) return;
    useOpenSheets.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () => useOpenSheets.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
  }, [isOpen, sheetId]);

  return useOpenSheets(({ sheetIds }) => sheetIds.at(-1) === sheetId);
}

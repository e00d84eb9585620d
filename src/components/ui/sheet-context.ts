import { createContext, use, useEffect } from 'react';

interface SheetState {
  /** True once the opening animation has finished. */
  hasOpened: boolean;
  /** Reports whether the sheet holds input that closing it would lose. */
  setHasChanges: (hasChanges: boolean) => void;
}

/** Non-null inside a sheet. */
export const SheetContext = createContext<SheetState | null>(null);

/** While `hasChanges`, the enclosing sheet asks before the user closes it. */
export function useSheetDiscardGuard(hasChanges: boolean): void {
  const setHasChanges = use(SheetContext)?.setHasChanges;
  useEffect(() => {
    setHasChanges?.(hasChanges);
    return () => setHasChanges?.(false);
  }, [hasChanges, setHasChanges]);
}

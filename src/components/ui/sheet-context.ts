import { createContext, use, useEffect } from 'react';

/** Non-null inside a sheet. Reports whether the sheet holds input that closing it would lose. */
export const SheetContext = createContext<((hasChanges: boolean) => void) | null>(null);

/** While `hasChanges`, the enclosing sheet asks before the user closes it. */
export function useSheetDiscardGuard(hasChanges: boolean): void {
  const setHasChanges = use(SheetContext);
  useEffect(() => {
    setHasChanges?.(hasChanges);
    return () => setHasChanges?.(false);
  }, [hasChanges, setHasChanges]);
}

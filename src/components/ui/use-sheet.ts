import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export interface SheetController {
  isOpen: boolean;
  openSheet: () => void;
  /** `onClosed` runs after the animation, so that it can navigate or open another sheet. */
  closeSheet: (onClosed?: () => void) => void;
  /** For `Sheet` only. */
  handleDismiss: () => void;
}

export function useSheet(): SheetController {
  const [isOpen, setIsOpen] = useState(false);
  const isDismissedRef = useRef(true);
  const onClosedRef = useRef<() => void>(undefined);

  const openSheet = useCallback(() => {
    Keyboard.dismiss();
    isDismissedRef.current = false;
    setIsOpen(true);
  }, []);

  const closeSheet = useCallback((onClosed?: () => void) => {
    // The user may have closed the sheet while its operation was running.
    if (isDismissedRef.current) return onClosed?.();
    Keyboard.dismiss();
    onClosedRef.current = onClosed;
    setIsOpen(false);
  }, []);

  const handleDismiss = useCallback(() => {
    isDismissedRef.current = true;
    setIsOpen(false);
    onClosedRef.current?.();
    onClosedRef.current = undefined;
  }, []);

  return { isOpen, openSheet, closeSheet, handleDismiss };
}

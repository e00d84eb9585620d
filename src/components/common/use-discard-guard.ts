import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { useConfirmation } from '../ui/confirm-provider';
import { DISCARD_CHANGES_PROMPT } from '../ui/discard-changes-prompt';

import { useOperation } from './use-operation';

interface DiscardGuard {
  /** True from the moment that the screen starts to leave, which is when Save must stay off. */
  isLeaving: boolean;
  /** Calls `navigate` without asking. */
  leaveScreen: (navigate: () => void) => void;
}

/** While `hasChanges`, Back, Close and the iOS swipe ask before they remove the screen. */
export function useDiscardGuard(
  hasChanges: boolean,
  onDiscard?: () => Promise<void>,
): DiscardGuard {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const [isLeaving, setIsLeaving] = useState(false);
  const isLeavingRef = useRef(false);

  function leaveScreen(navigate: () => void): void {
    isLeavingRef.current = true;
    setIsLeaving(true);
    navigate();
  }

  const discard = useOperation('Changes not discarded', async (navigate: () => void) => {
    if (!(await requestConfirmation(DISCARD_CHANGES_PROMPT))) return;
    leaveScreen(navigate);
    await onDiscard?.();
  });

  usePreventRemove(hasChanges, ({ data }) => {
    const navigate = (): void => navigation.dispatch(data.action);
    if (isLeavingRef.current) navigate();
    else discard.run(navigate);
  });

  return { isLeaving, leaveScreen };
}

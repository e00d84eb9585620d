import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';

import type { TipId } from '@/lib/prefs/app-prefs';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectPrefs } from '@/store/prefs/prefs-selectors';
import { dismissTip } from '@/store/prefs/prefs-thunks';

import { Notice } from '../ui/notice';

import { useOperation } from './use-operation';

/** Shows `message` until the user dismisses it. */
export function Tip({ id, message }: { id: TipId; message: string }): ReactElement | null {
  const dispatch = useAppDispatch();
  const isDismissed = useAppSelector((state) => selectPrefs(state).dismissedTips.includes(id));
  const dismiss = useOperation('Tip not dismissed', () => dispatch(dismissTip(id)));
  if (isDismissed) return null;
  return (
    <Notice
      tone="info"
      icon={Lightbulb}
      message={message}
      dismissAction={{ label: 'Dismiss tip', onPress: dismiss.run }}
    />
  );
}

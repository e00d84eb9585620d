import type * as QuickActions from 'expo-quick-actions';

export type QuickActionsModule = Pick<
  typeof QuickActions,
  'addListener' | 'initial' | 'maxCount' | 'setItems'
>;

export function buildShortcutItem(
  { href, title }: { href: string; title: string },
  icon: string,
): QuickActions.Action {
  return { id: href, title, icon, params: { href } };
}

import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Icon } from './icon';
import { ListRow } from './list-row';

/** Larger text needs the icon's width. */
const MAX_ICON_FONT_SCALE = 1.75;

interface LinkRowProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress: () => void;
}

/** A settings row that opens what it names. */
export function LinkRow({ icon, trailing, ...rowProps }: LinkRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <ListRow
      leading={fontScale < MAX_ICON_FONT_SCALE && <Icon icon={icon} />}
      trailing={trailing ?? <Icon icon={ChevronRight} color="textSecondary" size={18} />}
      {...rowProps}
    />
  );
}

import type { LucideIcon } from 'lucide-react-native';
import Hammer from 'lucide-react-native/icons/hammer';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Truck from 'lucide-react-native/icons/truck';

import type { CostKind } from '@/lib/jobs/cost-line';
import type { ColorName } from '@/theme';

export const COST_KIND_STYLES: Record<
  CostKind,
  { icon: LucideIcon; color: ColorName; backgroundColor: ColorName }
> = {
  labour: { icon: Hammer, color: 'labourFill', backgroundColor: 'labourSurface' },
  material: { icon: Package, color: 'materialFill', backgroundColor: 'materialSurface' },
  overhead: { icon: Truck, color: 'overheadFill', backgroundColor: 'overheadSurface' },
  other: { icon: ReceiptText, color: 'otherFill', backgroundColor: 'otherSurface' },
};

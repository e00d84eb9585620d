import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';

import { COST_KIND_LABELS } from '@/lib/jobs/cost-labels';
import { COST_KINDS, type CostKind } from '@/lib/jobs/cost-line';

import { Columns } from '../ui/columns';
import { TileButton } from '../ui/tile-button';

import { COST_KIND_STYLES } from './cost-kind-styles';

export const AddCostButtons = memo(function AddCostButtons({
  onPress,
}: {
  onPress: (kind: CostKind) => void;
}): ReactElement {
  return (
    <Columns gap={8}>
      {COST_KINDS.map((kind) => (
        <TileButton
          key={kind}
          icon={Plus}
          iconColor={COST_KIND_STYLES[kind].color}
          label={COST_KIND_LABELS[kind].singular}
          accessibleName={`Add ${COST_KIND_LABELS[kind].singular.toLowerCase()}`}
          onPress={() => onPress(kind)}
        />
      ))}
    </Columns>
  );
});

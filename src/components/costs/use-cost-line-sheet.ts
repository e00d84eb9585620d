import { useCallback, useState } from 'react';

import type { CostKind, CostLine } from '@/lib/jobs/cost-line';

import { useSheet, type SheetController } from '../ui/use-sheet';

export interface CostLineSheetController extends SheetController {
  kind: CostKind;
  /** Null while adding. */
  line: CostLine | null;
  addLine: (kind: CostKind) => void;
  editLine: (line: CostLine) => void;
}

export function useCostLineSheet(): CostLineSheetController {
  const sheet = useSheet();
  const { openSheet } = sheet;
  const [target, setTarget] = useState<Pick<CostLineSheetController, 'kind' | 'line'>>({
    kind: 'labour',
    line: null,
  });

  const addLine = useCallback(
    (kind: CostKind) => {
      setTarget({ kind, line: null });
      openSheet();
    },
    [openSheet],
  );
  const editLine = useCallback(
    (line: CostLine) => {
      setTarget({ kind: line.kind, line });
      openSheet();
    },
    [openSheet],
  );

  return { ...sheet, ...target, addLine, editLine };
}

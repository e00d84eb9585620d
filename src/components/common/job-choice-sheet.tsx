import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import type { Job } from '@/lib/jobs/job';
import { selectClientsById } from '@/store/clients/client-selectors';
import { useAppSelector } from '@/store/hooks';

import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { Sheet } from '../ui/sheet';
import { SheetList } from '../ui/sheet-list';
import type { SheetController } from '../ui/use-sheet';

interface JobChoiceSheetProps {
  controller: SheetController;
  title: string;
  jobs: Job[];
  onSelect: (job: Job) => void;
}

export function JobChoiceSheet({
  controller,
  title,
  jobs,
  onSelect,
}: JobChoiceSheetProps): ReactElement {
  const clients = useAppSelector(selectClientsById);
  return (
    <Sheet controller={controller} title={title} hasList>
      <SheetList
        items={jobs}
        getKey={(job) => job.id}
        renderRow={(job) => (
          <ListRow
            title={job.title}
            subtitle={[job.quoteRef, clients[job.clientId]?.name].join(', ')}
            trailing={<Icon icon={ChevronRight} color="textSecondary" size={18} />}
            onPress={() => controller.closeSheet(() => onSelect(job))}
          />
        )}
      />
    </Sheet>
  );
}

import ListFilter from 'lucide-react-native/icons/list-filter';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import {
  groupJobsByStage,
  JOB_STAGE_LABELS,
  JOB_STAGES,
  type JobStage,
} from '@/lib/jobs/job-status';
import { useAppSelector } from '@/store/hooks';
import { selectMatchingJobs } from '@/store/jobs/job-list-selectors';

import { Button } from '../ui/button';
import { ChipGroup, type ChipOption } from '../ui/chip-group';
import { EmptyState } from '../ui/empty-state';
import { GroupedList } from '../ui/grouped-list';
import { SearchField } from '../ui/search-field';

import { JobRow } from './job-row';

type JobFilter = JobStage | 'all';

interface JobListProps {
  initialQuery?: string;
  /** Above the search field. It is hidden during a search, so results show above the keyboard. */
  header?: ReactNode;
}

/** Every job, with search and status filters. */
export function JobList({ initialQuery = '', header }: JobListProps): ReactElement {
  const [query, setQuery] = useState(initialQuery);
  const [filter, setFilter] = useState<JobFilter>('all');
  const deferredQuery = useDeferredValue(query);
  const matchingJobs = useAppSelector((state) => selectMatchingJobs(state, deferredQuery));
  const jobsByStage = useMemo(() => groupJobsByStage(matchingJobs), [matchingJobs]);

  const stages = JOB_STAGES.filter(
    (stage) => stage !== 'declined' || jobsByStage.declined.length > 0 || filter === 'declined',
  );
  const filterOptions: ChipOption<JobFilter>[] = [
    { value: 'all', label: 'All', count: matchingJobs.length },
    ...stages.map((stage) => ({
      value: stage,
      label: JOB_STAGE_LABELS[stage],
      count: jobsByStage[stage].length,
    })),
  ];

  const emptyState =
    filter === 'all' || matchingJobs.length === 0 ? (
      <EmptyState
        icon={SearchX}
        title="No jobs match"
        message="Try part of a title, a client’s name or a quote number."
      >
        {query !== '' && (
          <Button variant="secondary" label="Show all jobs" onPress={() => setQuery('')} />
        )}
      </EmptyState>
    ) : (
      <EmptyState
        icon={ListFilter}
        title={`No ${JOB_STAGE_LABELS[filter].toLowerCase()} jobs`}
        message="Jobs appear here when they reach this status."
      >
        <Button variant="secondary" label="Show every status" onPress={() => setFilter('all')} />
      </EmptyState>
    );

  return (
    <GroupedList
      items={filter === 'all' ? matchingJobs : jobsByStage[filter]}
      renderRow={(job) => <JobRow job={job} />}
      header={
        <>
          {query === '' && header}
          <SearchField
            label="Search jobs, clients or quotes"
            value={query}
            onChangeText={setQuery}
          />
          <ChipGroup
            label="Filter by status"
            options={filterOptions}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      emptyState={emptyState}
    />
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatDateTime } from '@/lib/dates/format-date';
import type { Job } from '@/lib/jobs/job';
import { listJobHistory } from '@/lib/jobs/job-history';
import { useServices } from '@/services/services-context';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/session/session-slice';

import { Group } from '../ui/group';
import { Row } from '../ui/row';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

export function JobHistory({ job }: { job: Job }): ReactElement {
  const { locale } = useServices();
  const today = useAppSelector(selectToday);
  return (
    <Section title="History">
      <Group>
        {listJobHistory(job).map(({ key, label, at, revision }) => {
          const time = formatDateTime(at, today, locale);
          const href = `/jobs/${job.id}/quote?revision=${revision}`;
          return (
            <Row
              key={key}
              label={`${label}, ${time}`}
              onPress={revision ? () => router.navigate(href) : undefined}
              style={styles.row}
            >
              <Text
                variant={revision ? 'bodyStrong' : 'body'}
                color={revision ? 'successText' : 'textPrimary'}
              >
                {label}
              </Text>
              <Text variant="secondary" color="textSecondary">
                {time}
              </Text>
            </Row>
          );
        })}
      </Group>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', alignContent: 'center' },
});

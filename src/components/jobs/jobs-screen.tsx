import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectIsPro } from '@/store/entitlement/entitlement-selectors';
import { useAppSelector } from '@/store/hooks';
import { selectJobCount } from '@/store/jobs/job-selectors';

import { DueReminders } from '../reminders/due-reminders';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { IconButton } from '../ui/icon-button';
import { ScreenBody } from '../ui/screen-body';
import { TabScreenLayout } from '../ui/tab-screen-layout';

import { BackupPrompt } from './backup-prompt';
import { JobList } from './job-list';
import { LockedJobsNotice } from './locked-jobs-notice';
import { PipelineSummary } from './pipeline-summary';
import { QuoteIllustration } from './quote-illustration';
import { SearchTip } from './search-tip';
import { SlotMeter } from './slot-meter';
import { UnsavedEstimateNotices } from './unsaved-estimate-notices';

export function JobsScreen(): ReactElement {
  const jobCount = useAppSelector(selectJobCount);
  const isPro = useAppSelector(selectIsPro);

  return (
    <TabScreenLayout
      title="Jobs"
      headerAccessory={
        <View style={styles.accessories}>
          {!isPro && <SlotMeter jobCount={jobCount} />}
          <IconButton
            icon={Calculator}
            label="Price calculator"
            onPress={() => router.navigate('/price')}
          />
        </View>
      }
    >
      {jobCount === 0 ? (
        <ScreenBody>
          <UnsavedEstimateNotices />
          <EmptyState
            illustration={<QuoteIllustration />}
            title="Price your first job"
            message="Add your hours and materials, pick a margin, and send a PDF quote."
          >
            <Button label="New job" onPress={() => router.navigate('/jobs/new')} />
          </EmptyState>
        </ScreenBody>
      ) : (
        <JobList
          header={
            <>
              <PipelineSummary />
              <UnsavedEstimateNotices />
              <DueReminders />
              <LockedJobsNotice />
              <BackupPrompt />
              <SearchTip />
            </>
          }
        />
      )}
    </TabScreenLayout>
  );
}

const styles = StyleSheet.create({
  accessories: { flexDirection: 'row', alignItems: 'center', gap: 4, marginRight: -12 },
});

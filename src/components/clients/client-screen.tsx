import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Client } from '@/lib/clients/client';
import { calculatePipeline } from '@/lib/jobs/pipeline';
import { formatCount } from '@/lib/numbers/format-number';
import { selectCurrency } from '@/store/business/business-selectors';
import { selectClient, selectClientJobs } from '@/store/clients/client-selectors';
import { deleteClient } from '@/store/clients/client-thunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { NotFoundScreen } from '../common/not-found-screen';
import { OtherCurrencyNote } from '../common/other-currency-note';
import { useMoneyFormatter } from '../common/use-money-formatter';
import { useOperation } from '../common/use-operation';
import { JobRow } from '../jobs/job-row';
import { Button } from '../ui/button';
import { useConfirmation } from '../ui/confirm-provider';
import { EmptyState } from '../ui/empty-state';
import { Figure } from '../ui/figure';
import { GroupedList } from '../ui/grouped-list';
import { IconButton } from '../ui/icon-button';
import { navigateBack } from '../ui/navigate-back';
import { PageTitle } from '../ui/page-title';
import { Sheet } from '../ui/sheet';
import { StackScreenLayout } from '../ui/stack-screen-layout';
import { Text } from '../ui/text';
import { showToast } from '../ui/toast';
import { useSheet } from '../ui/use-sheet';

import { ClientEditor } from './client-editor';

function ClientPage({ client }: { client: Client }): ReactElement {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const jobs = useAppSelector((state) => selectClientJobs(state, client.id));
  const currency = useAppSelector(selectCurrency);
  const formatAmount = useMoneyFormatter(currency);
  const pipeline = calculatePipeline(jobs, currency);
  const sheet = useSheet();

  const remove = useOperation('Client not deleted', async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this client?',
      message: 'Their name and contact details are deleted for good.',
      confirmLabel: 'Delete client',
      cancelLabel: 'Keep client',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(deleteClient(client.id));
    navigateBack();
    showToast({ type: 'success', title: 'Client deleted' });
  });

  const header = (
    <>
      <View>
        <PageTitle>{client.name}</PageTitle>
        <Text selectable color="textSecondary">
          {client.contact || 'No contact details'}
        </Text>
      </View>
      {jobs.length > 0 && (
        <View>
          <Figure variant="figure">{formatAmount(pipeline.value)}</Figure>
          <Text color="textSecondary">
            Open pipeline. <Text variant="button">{formatCount(jobs.length, 'job')}</Text> in all
          </Text>
          <OtherCurrencyNote jobCount={pipeline.otherCurrencyJobCount} />
        </View>
      )}
      <Button
        icon={Plus}
        label="New job for this client"
        onPress={() => router.navigate(`/jobs/new?clientId=${client.id}`)}
      />
    </>
  );

  return (
    <StackScreenLayout
      title="Client"
      actions={<IconButton icon={Pencil} label="Edit client" onPress={sheet.openSheet} />}
    >
      <GroupedList
        items={jobs}
        renderRow={(job) => <JobRow job={job} hidesClient />}
        header={header}
        emptyState={
          <EmptyState
            icon={ClipboardList}
            title="No jobs"
            message="Start one above, or delete this client if you no longer need them."
          >
            <Button variant="destructive" label="Delete client" onPress={remove.run} />
          </EmptyState>
        }
      />
      <Sheet controller={sheet} title="Edit client">
        <ClientEditor client={client} onSaved={() => sheet.closeSheet()} />
      </Sheet>
    </StackScreenLayout>
  );
}

export function ClientScreen({ clientId }: { clientId: string }): ReactElement {
  const client = useAppSelector((state) => selectClient(state, clientId));
  if (client) return <ClientPage client={client} />;
  return (
    <NotFoundScreen
      title="Client not found"
      message="They may have been deleted from this phone."
    />
  );
}

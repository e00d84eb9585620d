import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import type { Job } from '@/lib/jobs/job';
import type { LinkParam } from '@/lib/links/link-params';
import type { QuoteDocument, QuoteLayout } from '@/lib/quote/quote-document';
import { selectIsJobLocked } from '@/store/entitlement/entitlement-selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectCurrentQuote } from '@/store/quote/quote-selectors';
import { setQuoteLayout } from '@/store/quote/quote-thunks';

import { NotFoundScreen } from '../common/not-found-screen';
import { useOperation } from '../common/use-operation';
import { useStatusChange } from '../job-detail/use-status-change';
import { Button } from '../ui/button';
import { ButtonRow } from '../ui/button-row';
import { ChipGroup, type ChipOption } from '../ui/chip-group';
import { Field } from '../ui/field';
import { Footnote } from '../ui/footnote';
import { IconButton } from '../ui/icon-button';
import { ScreenBody } from '../ui/screen-body';
import { StackScreenLayout } from '../ui/stack-screen-layout';
import { showToast } from '../ui/toast';

import { QuotePage } from './quote-page';
import { QuoteStateNotice } from './quote-state-notice';
import { useQuoteDelivery } from './use-quote-delivery';

const LAYOUT_OPTIONS: ChipOption<QuoteLayout>[] = [
  { value: 'byCategory', label: 'By category' },
  { value: 'eachItem', label: 'Each item' },
  { value: 'onePrice', label: 'One price' },
];

interface QuotePreviewProps {
  job: Job;
  quote: QuoteDocument;
  /** True for a stored revision that was opened from the job's history. */
  isFromHistory: boolean;
}

function QuotePreview({ job, quote, isFromHistory }: QuotePreviewProps): ReactElement {
  const dispatch = useAppDispatch();
  const isLocked = useAppSelector((state) => selectIsJobLocked(state, job.id));
  const isEditable = !isLocked && !isFromHistory;
  const canMarkAsSent = isEditable && job.status === 'draft';
  const changeStatus = useStatusChange(job);
  const changeLayout = useOperation('Layout not changed', (layout: QuoteLayout) =>
    dispatch(setQuoteLayout(job.id, layout)),
  );

  function markAsSent(): void {
    const action = { label: 'Open job', onPress: () => router.dismissTo(`/jobs/${job.id}`) };
    changeStatus.run('sent', () => showToast({ type: 'success', title: 'Marked as sent', action }));
  }

  const { share, print } = useQuoteDelivery(job, quote, () => {
    if (canMarkAsSent) markAsSent();
  });

  return (
    <StackScreenLayout
      title={`Quote ${job.quoteRef}`}
      actions={
        <>
          {isEditable && (
            <IconButton
              icon={Pencil}
              label="Edit estimate"
              onPress={() => router.navigate(`/jobs/${job.id}/edit`)}
            />
          )}
          <IconButton icon={Printer} label="Print" onPress={print.run} />
        </>
      }
    >
      <ScreenBody
        footer={
          <ButtonRow>
            {canMarkAsSent && (
              <Button
                variant="secondary"
                label="Mark as sent"
                isDisabled={share.isPending}
                onPress={markAsSent}
              />
            )}
            <Button icon={Share} label="Share" isBusy={share.isPending} onPress={share.run} />
          </ButtonRow>
        }
      >
        {isEditable && (
          <Field label="What the client sees">
            <ChipGroup
              isWrapped
              label="Quote layout"
              options={LAYOUT_OPTIONS}
              value={job.quoteLayout}
              onChange={changeLayout.run}
            />
          </Field>
        )}
        <QuoteStateNotice job={job} quote={quote} isFromHistory={isFromHistory} />
        <QuotePage quote={quote} />
        <Footnote icon={EyeOff}>Your costs and margin never appear on it.</Footnote>
      </ScreenBody>
    </StackScreenLayout>
  );
}

/** Shows the job's current quote, or the stored revision that `revisionParam` names. */
export function QuoteScreen({
  job,
  revisionParam,
}: {
  job: Job;
  revisionParam: LinkParam;
}): ReactElement {
  const isFromHistory = revisionParam !== undefined;
  const quote = useAppSelector((state) =>
    isFromHistory
      ? job.quoteRevisions.find(({ quote }) => String(quote.revision) === revisionParam)?.quote
      : selectCurrentQuote(state, job),
  );
  if (!quote)
    return <NotFoundScreen title="Quote not found" message="This job has no such revision." />;
  return <QuotePreview job={job} quote={quote} isFromHistory={isFromHistory} />;
}

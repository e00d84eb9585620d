import { router } from 'expo-router';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import type { EstimateForm } from '@/lib/estimate/estimate-form';
import type { Job } from '@/lib/jobs/job';
import { sumAmounts } from '@/lib/money/decimal';
import { sumCostsByKind } from '@/lib/pricing/cost-totals';
import { useServices } from '@/services/services-context';
import { discardUnsavedEstimate, saveEstimate } from '@/store/estimate/estimate-thunks';
import { useAppDispatch } from '@/store/hooks';

import { Tip } from '../common/tip';
import { useDiscardGuard } from '../common/use-discard-guard';
import { useMoneyFormatter } from '../common/use-money-formatter';
import { useOperation } from '../common/use-operation';
import { AddCostButtons } from '../costs/add-cost-buttons';
import { CostLineList } from '../costs/cost-line-list';
import { CostLineSheet } from '../costs/cost-line-sheet';
import { useCostLineSheet } from '../costs/use-cost-line-sheet';
import { useLabourRate } from '../costs/use-labour-rate';
import { navigateBack } from '../ui/navigate-back';
import { Notice } from '../ui/notice';
import { ScreenBody, type ScreenScrollView } from '../ui/screen-body';
import { Section } from '../ui/section';
import { StackScreenLayout } from '../ui/stack-screen-layout';

import { EstimateFooter } from './estimate-footer';
import { JobFields } from './job-fields';
import { MarginCard } from './margin-card';
import { OverrunHints } from './overrun-hints';
import { PriceBar } from './price-bar';
import { PriceSummary } from './price-summary';
import { useAutosave } from './use-autosave';
import { useEstimateForm } from './use-estimate-form';
import { useSaveConfirmation } from './use-save-confirmation';

interface EstimateEditorProps {
  /** Omit for a new job. */
  job?: Job;
  baselineForm: EstimateForm;
  /** An autosaved form to continue from. */
  unsavedForm?: EstimateForm;
}

export function EstimateEditor({
  job,
  baselineForm,
  unsavedForm,
}: EstimateEditorProps): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const confirmSave = useSaveConfirmation(job, baselineForm);
  const { form, hasChanges, priceResult, errors, validate, updateForm, saveLine, removeLine } =
    useEstimateForm(baselineForm, unsavedForm ?? baselineForm);
  const { jobId, costLines, currency } = form;
  const { pricing } = priceResult;
  const formatAmount = useMoneyFormatter(currency);
  const costsByKind = useMemo(() => sumCostsByKind(costLines, 'estimate'), [costLines]);
  const estimatedCost = sumAmounts(Object.values(costsByKind));
  const labourRate = useLabourRate(costLines, currency);
  const costSheet = useCostLineSheet();
  const scrollRef = useRef<ScreenScrollView>(null);
  const priceOffsetRef = useRef(0);
  const { isLeaving, leaveScreen } = useDiscardGuard(hasChanges, () =>
    dispatch(discardUnsavedEstimate(jobId)),
  );

  const save = useOperation('Job not saved', async () => {
    const { values, hasDetailsError } = validate();
    if (values === null) {
      haptics.playFeedback('error');
      return scrollRef.current?.scrollTo({
        y: hasDetailsError ? 0 : priceOffsetRef.current,
        animated: false,
      });
    }
    if (!(await confirmSave(values))) return;
    await dispatch(saveEstimate(values));
    haptics.playFeedback('success');
    leaveScreen(job ? navigateBack : () => router.replace(`/jobs/${jobId}/quote`));
  });
  const isSaving = save.isPending || isLeaving;
  useAutosave(form, { hasChanges, isPaused: isSaving });

  return (
    <StackScreenLayout isModal title={job ? `Edit ${job.quoteRef}` : 'New job'}>
      <ScreenBody
        scrollRef={scrollRef}
        footer={
          <EstimateFooter
            estimate={pricing}
            currency={currency}
            isSaving={isSaving}
            onSave={save.run}
          />
        }
      >
        {job && unsavedForm && (
          <Notice
            icon={FilePenLine}
            message="These are changes you did not save last time. Close to discard them."
          />
        )}
        <JobFields form={form} errors={errors} onChange={updateForm} />
        <Section title="Costs" amount={formatAmount(estimatedCost)}>
          <CostLineList
            costLines={costLines}
            currency={currency}
            onLinePress={costSheet.editLine}
          />
          <AddCostButtons onPress={costSheet.addLine} />
        </Section>
        <View onLayout={({ nativeEvent }) => (priceOffsetRef.current = nativeEvent.layout.y)}>
          <Section title="Price">
            <Tip
              id="suggestedPrice"
              message="Slide to the margin you want, and the suggested price follows. You can always type your own price or total."
            />
            <MarginCard
              marginText={form.marginText}
              onMarginChange={(marginText) => updateForm({ marginText })}
              suggestedPrice={formatAmount(pricing?.suggestedPrice)}
            >
              <PriceBar
                costsByKind={costsByKind}
                profit={pricing?.profit ?? 0}
                currency={currency}
              />
            </MarginCard>
            {pricing && (
              <OverrunHints
                costLines={costLines}
                chosenPrice={pricing.chosenPrice}
                currency={currency}
                onAddLine={saveLine}
              />
            )}
            <PriceSummary
              form={form}
              {...priceResult}
              estimatedCost={estimatedCost}
              onChange={updateForm}
            />
          </Section>
        </View>
      </ScreenBody>
      <CostLineSheet
        controller={costSheet}
        phase="estimate"
        currency={currency}
        labourRate={labourRate}
        onSave={saveLine}
        onRemove={removeLine}
      />
    </StackScreenLayout>
  );
}

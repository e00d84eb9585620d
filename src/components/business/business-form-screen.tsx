import { useRef, type ReactElement, type ReactNode } from 'react';

import type { BusinessValues } from '@/lib/business/business-form';
import { formatCount } from '@/lib/numbers/format-number';
import { formatQuoteRef } from '@/lib/quote/quote-ref';
import { useServices } from '@/services/services-context';
import { selectEditableDraftsInOtherCurrencies } from '@/store/business/business-selectors';
import { saveBusiness } from '@/store/business/business-thunks';
import { useAppDispatch, useAppStore } from '@/store/hooks';

import { useDiscardGuard } from '../common/use-discard-guard';
import { useOperation } from '../common/use-operation';
import { Button } from '../ui/button';
import { useConfirmation } from '../ui/confirm-provider';
import { navigateBack } from '../ui/navigate-back';
import { ScreenBody, type ScreenScrollView } from '../ui/screen-body';
import { StackScreenLayout } from '../ui/stack-screen-layout';
import { showToast } from '../ui/toast';

import type { BusinessFormController } from './use-business-form';

interface BusinessFormScreenProps {
  title: string;
  controller: BusinessFormController;
  children: ReactNode;
}

/** The frame of a Settings screen that edits part of the business profile. */
export function BusinessFormScreen({
  title,
  controller,
  children,
}: BusinessFormScreenProps): ReactElement {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { haptics } = useServices();
  const requestConfirmation = useConfirmation();
  const { isLeaving, leaveScreen } = useDiscardGuard(controller.hasChanges);
  const scrollRef = useRef<ScreenScrollView>(null);
  const { initialValues } = controller;

  async function confirmQuoteNumber({ nextQuoteNumber }: BusinessValues): Promise<boolean> {
    if (nextQuoteNumber === initialValues.nextQuoteNumber) return true;
    return requestConfirmation({
      title: `Continue from ${formatQuoteRef(nextQuoteNumber)}?`,
      message: 'Quote numbers only go up, so you cannot lower this again.',
      confirmLabel: 'Use this number',
    });
  }

  async function offerCurrencyToDrafts({ currency }: BusinessValues): Promise<boolean> {
    if (currency === initialValues.currency) return false;
    const draftCount = selectEditableDraftsInOtherCurrencies(store.getState(), currency).length;
    if (draftCount === 0) return false;
    return requestConfirmation({
      title: `Switch ${formatCount(draftCount, 'draft')} to ${currency}?`,
      message: `New jobs will use ${currency}. Amounts are not converted: only the currency changes.`,
      confirmLabel: 'Switch drafts',
      cancelLabel: 'Only new jobs',
    });
  }

  const save = useOperation('Changes not saved', async () => {
    const values = controller.validate();
    if (values === null) return scrollRef.current?.scrollTo({ y: 0, animated: false });
    if (!(await confirmQuoteNumber(values))) return;
    const appliesCurrencyToDrafts = await offerCurrencyToDrafts(values);
    await dispatch(saveBusiness(values, { appliesCurrencyToDrafts }));
    haptics.playFeedback('success');
    showToast({ type: 'success', title: 'Changes saved' });
    leaveScreen(navigateBack);
  });

  return (
    <StackScreenLayout title={title}>
      <ScreenBody
        scrollRef={scrollRef}
        footer={
          <Button label="Save changes" isBusy={save.isPending || isLeaving} onPress={save.run} />
        }
      >
        {children}
      </ScreenBody>
    </StackScreenLayout>
  );
}

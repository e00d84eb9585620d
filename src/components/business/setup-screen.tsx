import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ANALYTICS_NOTICE } from '@/lib/notices';
import { useServices } from '@/services/services-context';
import { saveBusiness } from '@/store/business/business-thunks';
import { useAppDispatch } from '@/store/hooks';

import { useOperation } from '../common/use-operation';
import { Button } from '../ui/button';
import { useConfirmation } from '../ui/confirm-provider';
import { DISCARD_CHANGES_PROMPT } from '../ui/discard-changes-prompt';
import { Footnote } from '../ui/footnote';
import { LogoMark } from '../ui/logo-mark';
import { Screen } from '../ui/screen';
import { ScreenBody, type ScreenScrollView } from '../ui/screen-body';
import { Text } from '../ui/text';

import { BusinessFields } from './business-fields';
import { useBusinessForm } from './use-business-form';

export function SetupScreen({ onRestore }: { onRestore: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const requestConfirmation = useConfirmation();
  const controller = useBusinessForm();
  const scrollRef = useRef<ScreenScrollView>(null);

  const save = useOperation('Business not saved', async () => {
    const values = controller.validate();
    if (values === null) return scrollRef.current?.scrollTo({ y: 0, animated: false });
    await dispatch(saveBusiness(values));
    haptics.playFeedback('success');
  });

  async function openRestore(): Promise<void> {
    if (!controller.hasChanges || (await requestConfirmation(DISCARD_CHANGES_PROMPT))) onRestore();
  }

  return (
    <Screen>
      <ScreenBody scrollRef={scrollRef}>
        <View style={styles.header}>
          <View style={styles.logoRow}>
            <LogoMark size={56} />
            <Button variant="link" label="Restore a backup" onPress={openRestore} />
          </View>
          <Text role="heading" variant="title">
            Set up your business
          </Text>
          <Text color="textSecondary">This goes at the top of your quotes.</Text>
        </View>
        <BusinessFields controller={controller} />
        {/* The button follows the notice instead of being pinned, so nobody starts without seeing it. */}
        <View style={styles.footer}>
          <Footnote icon={ShieldCheck}>{ANALYTICS_NOTICE}</Footnote>
          <Button label="Save and start" isBusy={save.isPending} onPress={save.run} />
        </View>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 8 },
  logoRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginRight: -12,
    marginBottom: 8,
  },
  footer: { flexGrow: 1, justifyContent: 'space-between', gap: 16 },
});

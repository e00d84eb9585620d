import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Archive from 'lucide-react-native/icons/archive';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BookOpen from 'lucide-react-native/icons/book-open';
import Info from 'lucide-react-native/icons/info';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SheetIcon from 'lucide-react-native/icons/sheet';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { DISCLAIMER } from '@/lib/notices';
import { formatCount } from '@/lib/numbers/format-number';
import { useServices } from '@/services/services-context';
import { selectBusiness } from '@/store/business/business-selectors';
import { selectCanExportCsv, selectIsPro } from '@/store/entitlement/entitlement-selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectPrefs } from '@/store/prefs/prefs-selectors';
import { updatePrefs } from '@/store/prefs/prefs-thunks';
import { selectSavedCosts } from '@/store/saved-costs/saved-cost-selectors';
import { useTheme } from '@/theme';

import { useLastBackupSummary } from '../backup/use-last-backup-summary';
import { useOperation } from '../common/use-operation';
import { openPaywall } from '../paywall/paywall-reasons';
import { useBilling } from '../paywall/use-billing';
import { useSubscriptionSummary } from '../paywall/use-subscription-summary';
import { Badge } from '../ui/badge';
import { Footnote } from '../ui/footnote';
import { Group } from '../ui/group';
import { LinkRow } from '../ui/link-row';
import { ScreenBody } from '../ui/screen-body';
import { SwitchRow } from '../ui/switch-row';
import { TabScreenLayout } from '../ui/tab-screen-layout';
import { Text } from '../ui/text';

import { useCsvExport } from './use-csv-export';

function BusinessGroup(): ReactElement {
  const { name } = useAppSelector(selectBusiness);
  const savedCostCount = useAppSelector(selectSavedCosts).length;
  return (
    <Group>
      <LinkRow
        icon={Store}
        title={name}
        subtitle="Business details, logo and terms"
        onPress={() => router.navigate('/settings/business')}
      />
      <LinkRow
        icon={SlidersHorizontal}
        title="Defaults"
        subtitle="Rate, margin, tax and numbering"
        onPress={() => router.navigate('/settings/defaults')}
      />
      <LinkRow
        icon={BookOpen}
        title="Saved costs"
        subtitle={formatCount(savedCostCount, 'item')}
        onPress={() => router.navigate('/settings/saved-costs')}
      />
    </Group>
  );
}

function SubscriptionGroup(): ReactElement {
  const { colors } = useTheme();
  const isPro = useAppSelector(selectIsPro);
  const summary = useSubscriptionSummary();
  const { restore } = useBilling();
  return (
    <Group>
      <LinkRow
        icon={BadgeCheck}
        title="Subscription"
        subtitle={summary}
        trailing={
          isPro ? <Badge label="Pro" tone="inverse" /> : <Badge label="Free" tone="neutral" />
        }
        onPress={() => openPaywall('general')}
      />
      <LinkRow
        icon={RotateCcw}
        title="Restore purchases"
        trailing={restore.isPending && <ActivityIndicator color={colors.textSecondary} />}
        onPress={restore.run}
      />
    </Group>
  );
}

function DataGroup(): ReactElement {
  const dispatch = useAppDispatch();
  const { analyticsEnabled } = useAppSelector(selectPrefs);
  const canExport = useAppSelector(selectCanExportCsv);
  const backupSummary = useLastBackupSummary();
  const { exportCsv, fraction } = useCsvExport();
  const setAnalytics = useOperation('Setting not saved', (isEnabled: boolean) =>
    dispatch(updatePrefs({ analyticsEnabled: isEnabled })),
  );
  return (
    <Group>
      <LinkRow
        icon={Archive}
        title="Back up and restore"
        subtitle={backupSummary}
        onPress={() => router.navigate('/settings/backup')}
      />
      <LinkRow
        icon={SheetIcon}
        title="Export jobs as CSV"
        subtitle={
          fraction === null
            ? 'Opens in any spreadsheet'
            : `Exporting, ${Math.round(fraction * 100)} %`
        }
        trailing={canExport ? undefined : <Badge label="Pro" tone="inverse" />}
        onPress={exportCsv}
      />
      <SwitchRow
        icon={Activity}
        title="Share usage counts"
        subtitle="Never names, notes or prices"
        value={analyticsEnabled}
        onChange={setAnalytics.run}
      />
    </Group>
  );
}

export function SettingsScreen(): ReactElement {
  const { application } = useServices();
  return (
    <TabScreenLayout title="Settings">
      <ScreenBody>
        <BusinessGroup />
        <SubscriptionGroup />
        <DataGroup />
        <Footnote icon={Info}>{DISCLAIMER}</Footnote>
        <Text variant="caption" color="textSecondary" align="center">
          {`Quotewright ${application.version}`}
        </Text>
      </ScreenBody>
    </TabScreenLayout>
  );
}

import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { LayoutAnimationConfig, ZoomIn } from 'react-native-reanimated';

import { toCalendarDate } from '@/lib/dates/calendar-date';
import { formatShortDate } from '@/lib/dates/format-date';
import { JOB_STATUSES, type Job, type JobStatus } from '@/lib/jobs/job';
import { getStatusTime } from '@/lib/jobs/job-history';
import { canChangeStatus, JOB_STAGE_LABELS } from '@/lib/jobs/job-status';
import { useServices } from '@/services/services-context';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/session/session-slice';
import { RADII, TRANSITION_MS, useTheme } from '@/theme';

import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

const MARKER_SIZE = 30;

interface StatusStepperProps {
  job: Job;
  isLocked: boolean;
  onSelect: (status: JobStatus) => void;
}

/** The four statuses. The steps on either side of the current one can be pressed. */
export function StatusStepper({ job, isLocked, onSelect }: StatusStepperProps): ReactElement {
  const { colors } = useTheme();
  const { locale } = useServices();
  const today = useAppSelector(selectToday);
  const currentIndex = JOB_STATUSES.indexOf(job.status);

  function renderStep(status: JobStatus, index: number): ReactElement {
    const isReached = index <= currentIndex;
    const isCurrent = index === currentIndex;
    const time = isReached ? getStatusTime(job, status) : undefined;
    const date = time && formatShortDate(toCalendarDate(new Date(time)), today, locale);
    const label = JOB_STAGE_LABELS[status];
    return (
      <Pressable
        key={status}
        role="button"
        aria-label={[label, date, isCurrent && 'current status'].filter(Boolean).join(', ')}
        disabled={isLocked || !canChangeStatus(job, status)}
        onPress={() => onSelect(status)}
        style={({ pressed }) => [styles.step, pressed && styles.pressed]}
      >
        <View
          style={[
            styles.halo,
            { backgroundColor: isCurrent ? colors.successSurface : colors.surface },
          ]}
        >
          {isReached ? (
            <Animated.View
              entering={ZoomIn.duration(TRANSITION_MS)}
              style={[styles.marker, { backgroundColor: colors.actionBackground }]}
            >
              <Icon icon={Check} color="actionText" size={16} />
            </Animated.View>
          ) : (
            <View
              style={[styles.marker, styles.emptyMarker, { borderColor: colors.inputBorder }]}
            />
          )}
        </View>
        <Text
          variant="caption"
          color={isReached ? 'textPrimary' : 'textSecondary'}
          align="center"
          maxFontSizeMultiplier={1.1}
        >
          {label}
        </Text>
        {date && (
          <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
            {date}
          </Text>
        )}
      </Pressable>
    );
  }

  const progressPct = (100 * currentIndex) / (JOB_STATUSES.length - 1);
  return (
    <View style={[styles.stepper, { backgroundColor: colors.surface }]}>
      <View style={[styles.track, { backgroundColor: colors.divider }]}>
        <View
          style={[
            styles.progress,
            { backgroundColor: colors.actionBackground, width: `${progressPct}%` },
          ]}
        />
      </View>
      <LayoutAnimationConfig skipEntering>
        <View style={styles.steps}>{JOB_STATUSES.map(renderStep)}</View>
      </LayoutAnimationConfig>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingVertical: 12, borderRadius: RADII.group },
  track: { position: 'absolute', top: 30, left: '12.5%', right: '12.5%', height: 3 },
  progress: { height: 3 },
  steps: { flexDirection: 'row' },
  step: { flex: 1, alignItems: 'center', gap: 2 },
  pressed: { opacity: 0.55 },
  halo: { padding: 4, borderRadius: MARKER_SIZE },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  emptyMarker: { borderWidth: 1.5 },
});

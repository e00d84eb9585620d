import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { describeDeadline, isOverdue } from '@/lib/jobs/deadline';
import type { Job } from '@/lib/jobs/job';
import { formatMoney } from '@/lib/money/format-money';
import { calculateClientTotal } from '@/lib/pricing/estimate';
import { useServices } from '@/services/services-context';
import { selectClient } from '@/store/clients/client-selectors';
import { selectIsJobLocked } from '@/store/entitlement/entitlement-selectors';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/session/session-slice';

import { Amount } from '../ui/amount';
import { Badge } from '../ui/badge';
import { Row } from '../ui/row';
import { Text } from '../ui/text';

import { getStatusBadge, LOCKED_BADGE } from './job-badges';

/** Below this width, at a font scale of 1, what stands beside a text moves to its own line. */
const MIN_TEXT_WIDTH = 100;

interface JobRowProps {
  job: Job;
  /** Shows the reference instead of the client, on that client's own page. */
  hidesClient?: boolean;
}

export const JobRow = memo(function JobRow({
  job,
  hidesClient = false,
}: JobRowProps): ReactElement {
  const { locale } = useServices();
  const { fontScale } = useWindowDimensions();
  const today = useAppSelector(selectToday);
  const clientName = useAppSelector((state) => selectClient(state, job.clientId)?.name);
  const isLocked = useAppSelector((state) => selectIsJobLocked(state, job.id));

  const subject = hidesClient ? job.quoteRef : clientName;
  const deadline = describeDeadline(job, today, locale);
  const isLate = isOverdue(job, today);
  const total = formatMoney(calculateClientTotal(job).clientTotal, job.currency, locale);
  const badges = [...(isLocked ? [LOCKED_BADGE] : []), getStatusBadge(job, today)];
  const textStyle = [styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }];

  return (
    <Row
      label={[job.title, subject, total, ...badges.map(({ label }) => label), deadline]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.navigate(`/jobs/${job.id}`)}
    >
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="bodyStrong" numberOfLines={2} style={textStyle}>
            {job.title}
          </Text>
          <Amount>{total}</Amount>
        </View>
        <View style={styles.line}>
          <View style={[textStyle, styles.details]}>
            <Text variant="secondary" color="textSecondary" numberOfLines={1}>
              {/* The mark keeps the comma after a right-to-left name. */}
              {deadline ? `\u200E${subject}\u200E,` : subject}
            </Text>
            {deadline && (
              <Text
                variant={isLate ? 'label' : 'secondary'}
                color={isLate ? 'errorText' : 'textSecondary'}
              >
                {deadline}
              </Text>
            )}
          </View>
          <View style={styles.badges}>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        </View>
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  lines: { flex: 1, gap: 3 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: 12 },
  text: { flexGrow: 1, flexShrink: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4, paddingTop: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, maxWidth: '100%' },
});

import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import type { ScheduledNotification } from '@/services/notifications';

import type { ScenarioController } from '../scenario/start-scenario';

import { ControlButton } from './control-button';
import { CONTROL_COLORS } from './control-colors';
import { ControlSection } from './control-section';

const POLL_INTERVAL_MS = 1_000;
const MAX_LISTED_COUNT = 15;

/** Sends system events to the app, and lists what the app has sent. */
export function ScenarioEvents({ controller }: { controller: ScenarioController }): ReactNode {
  const [href, setHref] = useState('/jobs/washroom');
  const [notifications, setNotifications] = useState<ScheduledNotification[]>([]);
  const [events, setEvents] = useState(controller.getAnalyticsEvents);

  useEffect(() => {
    const timer = setInterval(() => {
      setEvents(controller.getAnalyticsEvents());
      void controller.getScheduledNotifications().then(setNotifications);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [controller]);

  const eventLines = events
    .slice(-MAX_LISTED_COUNT)
    .reverse()
    .map(({ name, props }) => `${name} ${JSON.stringify(props)}`);

  return (
    <>
      <ControlSection title="System search request">
        <TextInput
          aria-label="Route to request"
          value={href}
          onChangeText={setHref}
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.input}
        />
        <ControlButton label="Send" onPress={() => controller.simulateSearchRequest(href)} />
      </ControlSection>
      <ControlSection
        title={`Scheduled notifications (${notifications.length})`}
        hint="Press one to simulate a tap on it."
      >
        {notifications.slice(0, MAX_LISTED_COUNT).map(({ id, jobId, title }) => (
          <ControlButton
            key={id}
            label={title}
            onPress={() => controller.simulateNotificationTap(jobId)}
          />
        ))}
      </ControlSection>
      <ControlSection
        title={`Analytics events since launch (${events.length})`}
        hint={eventLines.join('\n')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: 44,
    paddingHorizontal: 14,
    borderRadius: 10,
    color: CONTROL_COLORS.text,
    backgroundColor: CONTROL_COLORS.surface,
  },
});

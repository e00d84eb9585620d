import { router } from 'expo-router';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import type { ReactElement } from 'react';

import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { ScreenBody } from '../ui/screen-body';
import { StackScreen } from '../ui/stack-screen';

interface NotFoundScreenProps {
  title: string;
  message: string;
}

/** The end of a stale or malformed link. */
export function NotFoundScreen({ title, message }: NotFoundScreenProps): ReactElement {
  return (
    <StackScreen>
      <ScreenBody>
        <EmptyState icon={FileQuestionMark} title={title} message={message}>
          <Button label="Go to jobs" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScreenBody>
    </StackScreen>
  );
}

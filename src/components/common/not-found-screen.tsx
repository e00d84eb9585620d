import { router } from 'expo-router';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import type { ReactElement } from 'react';

import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { ScreenBody } from '../ui/screen-body';
import { StackScreenLayout } from '../ui/stack-screen-layout';

interface NotFoundScreenProps {
  title: string;
  message: string;
}

/** Rendered for a stale or malformed link. */
export function NotFoundScreen({ title, message }: NotFoundScreenProps): ReactElement {
  return (
    <StackScreenLayout>
      <ScreenBody>
        <EmptyState icon={FileQuestionMark} title={title} message={message}>
          <Button label="Go to jobs" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScreenBody>
    </StackScreenLayout>
  );
}

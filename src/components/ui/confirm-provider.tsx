import {
  createContext,
  use,
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ConfirmDialog, type ConfirmOptions } from './confirm-dialog';

/** Resolves to true when the user confirms. */
type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<RequestConfirmation>(() => {
  throw new Error('useConfirmation requires a ConfirmProvider ancestor');
});

export function useConfirmation(): RequestConfirmation {
  return use(ConfirmContext);
}

/** Shows one dialog at a time, in request order. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [requests, setRequests] = useState<ConfirmRequest[]>([]);
  const [activeRequest] = requests;

  const requestConfirmation = useCallback<RequestConfirmation>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequests((queue) => [...queue, { options, resolve }]));
  }, []);

  return (
    <ConfirmContext value={requestConfirmation}>
      <View aria-hidden={activeRequest !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {activeRequest && (
        <ConfirmDialog
          {...activeRequest.options}
          onAnswer={(isConfirmed) => {
            setRequests((queue) => queue.filter((request) => request !== activeRequest));
            activeRequest.resolve(isConfirmed);
          }}
        />
      )}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});

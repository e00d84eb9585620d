import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useNavigation } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TRANSITION_MS } from '@/theme';

import { useConfirmation } from './confirm-provider';
import { DISCARD_CHANGES_PROMPT } from './discard-changes-prompt';
import { IconButton } from './icon-button';
import { useHiddenBackground } from './overlay-background';
import { SheetContext } from './sheet-context';
import { SheetBackdrop, SheetBackground, SheetHandle } from './sheet-parts';
import { Text } from './text';
import { useBackHandler } from './use-back-handler';
import type { SheetController } from './use-sheet';

const LIST_SNAP_POINTS = ['85%'];
const ANIMATION_CONFIG = { duration: TRANSITION_MS };

interface SheetProps {
  controller: SheetController;
  title: string;
  /** Mounted on each opening, so its state starts afresh. */
  children: ReactNode;
  /** Gives the sheet a fixed height, for content that brings its own scrolling list. */
  hasList?: boolean;
}

export function Sheet({ controller, title, children, hasList = false }: SheetProps): ReactElement {
  const { isOpen, closeSheet, handleDismiss } = controller;
  const insets = useSafeAreaInsets();
  const requestConfirmation = useConfirmation();
  const modalRef = useRef<BottomSheetModal>(null);
  const [hasStartedOpening, setHasStartedOpening] = useState(false);
  const [hasOpened, setHasOpened] = useState(false);
  const [hasChanges, setHasChanges] = useState(false);

  const isOnScreen = hasStartedOpening || hasOpened;
  const sheetState = useMemo(() => ({ hasOpened, setHasChanges }), [hasOpened]);

  const requestClose = useCallback(async () => {
    // Closing again would replace the callback of the choice that is closing the sheet.
    if (!isOpen) return;
    if (!hasChanges || (await requestConfirmation(DISCARD_CHANGES_PROMPT))) closeSheet();
  }, [isOpen, hasChanges, requestConfirmation, closeSheet]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => <SheetBackdrop {...props} onPress={requestClose} />,
    [requestClose],
  );

  // Sheets render above every route, so one would stay over the screen that a link opens.
  const navigation = useNavigation();
  useEffect(() => {
    if (isOpen) return navigation.addListener('blur', () => void requestClose());
  }, [isOpen, navigation, requestClose]);

  useHiddenBackground(isOpen || isOnScreen);
  useBackHandler(isOpen, requestClose);
  useEffect(() => {
    if (isOpen) modalRef.current?.present();
  }, [isOpen]);
  useEffect(() => {
    // The library hangs when it is dismissed before its opening animation has started.
    if (!isOpen && isOnScreen) modalRef.current?.dismiss();
  }, [isOpen, isOnScreen]);

  const content = (
    <SheetContext value={sheetState}>
      <View
        onAccessibilityEscape={requestClose}
        style={[styles.content, hasList && styles.listContent, !isOpen && styles.closing]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <IconButton icon={X} label="Close" onPress={requestClose} />
        </View>
        {children}
      </View>
    </SheetContext>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      enableDynamicSizing={!hasList}
      snapPoints={hasList ? LIST_SNAP_POINTS : undefined}
      enablePanDownToClose={!hasChanges}
      topInset={insets.top + 8}
      // The keyboard overlays the window, and the library lifts the sheet only in these modes.
      keyboardBehavior="interactive"
      keyboardBlurBehavior="restore"
      android_keyboardInputMode="adjustPan"
      onAnimate={(_fromIndex, toIndex) => toIndex >= 0 && setHasStartedOpening(true)}
      onChange={(index) => index >= 0 && setHasOpened(true)}
      onDismiss={() => {
        setHasStartedOpening(false);
        setHasOpened(false);
        handleDismiss();
      }}
    >
      {hasList ? (
        content
      ) : (
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: Math.max(insets.bottom, 12) + 8 }}
        >
          {content}
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, gap: 12 },
  listContent: { flex: 1 },
  // A second tap during the closing animation would repeat the sheet's action.
  closing: { pointerEvents: 'none' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -12,
    marginBottom: -6,
  },
});

import type { PropsWithChildren } from 'react';

import { Modal, StyleSheet, useWindowDimensions } from 'react-native';

import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SCRIM_OPACITY, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';

interface SheetProps extends PropsWithChildren {
  title?: string;
  onClose: () => void;
}

/** Open while mounted. Its `Modal` takes the back button and keeps TalkBack inside the sheet. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView>
        <BottomSheet
          accessible={false}
          enablePanDownToClose
          onClose={onClose}
          maxDynamicContentSize={height - insets.top - SPACING.xxl}
          backdropComponent={Backdrop}
          backgroundStyle={[styles.background, { backgroundColor: colors.surfaceRaised }]}
          handleIndicatorStyle={[styles.handle, { backgroundColor: colors.outline }]}
        >
          <BottomSheetScrollView
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
          >
            {title && (
              <AppText role="heading" variant="title">
                {title}
              </AppText>
            )}
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  const colors = useColors();
  return (
    <BottomSheetBackdrop
      {...props}
      style={[props.style, { backgroundColor: colors.scrim }]}
      accessibilityLabel="Close"
      accessibilityHint="Closes the sheet"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={SCRIM_OPACITY}
    />
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADIUS.xl, borderTopRightRadius: RADIUS.xl },
  handle: { width: 36 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});

import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS, SCRIM_OPACITY, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';
import { Button } from './button';
import { Card } from './card';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** Called after a confirmation too. */
  onClose: () => void;
}

/** Open while mounted. It guards an action that cannot be undone. */
export function ConfirmDialog(props: ConfirmDialogProps) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', onConfirm, onClose } = props;
  const colors = useColors();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.center}>
        <Pressable
          aria-hidden
          onPress={onClose}
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.scrim, opacity: SCRIM_OPACITY },
          ]}
        />
        <Card color="surfaceRaised" style={styles.dialog}>
          <AppText role="heading" variant="title" style={styles.text}>
            {title}
          </AppText>
          <AppText color="textSecondary" style={styles.text}>
            {message}
          </AppText>
          <View style={styles.buttons}>
            <Button variant="tonal" label={cancelLabel} onPress={onClose} style={styles.button} />
            <Button
              variant="danger"
              label={confirmLabel}
              style={styles.button}
              onPress={() => {
                onClose();
                onConfirm();
              }}
            />
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  center: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: 2 * SPACING.xxl,
  },
  dialog: { width: '100%', maxWidth: 380, padding: SPACING.xl, borderRadius: RADIUS.lg },
  text: { textAlign: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.lg },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.lg },
});

import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "@/lib/stores/settings";
import { RADIUS, SPACE } from "@/lib/theme/metrics";
import type { Tone } from "@/lib/theme/palettes";
import { Button } from "./button";
import { MixedText } from "./mixed-text";
import { TapShield } from "./tap-shield";
import { Text } from "./text";

export interface DialogAction {
  title: string;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
}

interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  /** The main one last. */
  actions: readonly DialogAction[];
  /** Called for Back, Escape and a tap outside. Without it only an action closes the dialog. */
  onClose?: () => void;
  children?: ReactNode;
}

export function Dialog({
  visible,
  title,
  message,
  actions,
  onClose,
  children,
}: DialogProps): ReactElement | null {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onClose?.()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: theme.scrim }]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.dialog,
            theme.fill.surface,
            { marginTop: insets.top + SPACE.md, marginBottom: insets.bottom + SPACE.md },
          ]}
        >
          <Text role="heading" variant="title" style={styles.text}>
            {title}
          </Text>
          {/* A long message has no control by which a keyboard could scroll it. */}
          <ScrollView keyboardShouldPersistTaps="handled" tabIndex={children ? undefined : 0}>
            {message !== undefined && <MixedText style={styles.text}>{message}</MixedText>}
            {children}
          </ScrollView>
          <View style={[styles.actions, actions.length > 2 && styles.stacked]}>
            {actions.map((action) => (
              <Button key={action.title} variant="text" {...action} />
            ))}
          </View>
          <TapShield key={title} />
        </View>
        {/* After the dialog, so that focus starts inside it. */}
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmTitle: string;
  destructive?: boolean;
  /** Called after `onClose`. */
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmDialog({
  confirmTitle,
  destructive = false,
  onConfirm,
  ...dialog
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  function confirm(): void {
    dialog.onClose();
    onConfirm();
  }
  return (
    <Dialog
      {...dialog}
      actions={[
        { title: t("cancel"), onPress: dialog.onClose },
        { title: confirmTitle, onPress: confirm, tone: destructive ? "danger" : "accent" },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: "center", justifyContent: "center", paddingHorizontal: SPACE.lg },
  dialog: {
    width: "100%",
    maxWidth: 420,
    zIndex: 1,
    flexShrink: 1,
    paddingTop: SPACE.lg,
    borderRadius: RADIUS,
  },
  text: { paddingHorizontal: SPACE.lg, paddingBottom: 12 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    padding: SPACE.sm,
  },
  stacked: { flexDirection: "column-reverse", flexWrap: "nowrap", alignItems: "flex-end" },
});

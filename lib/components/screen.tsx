import { useIsFocused } from "expo-router";
import { use, type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSystemKeyboardOpen } from "@/lib/device/system-keyboard";
import { useTheme } from "@/lib/stores/settings";
import { MAX_CONTENT_WIDTH, SPACE } from "@/lib/theme/metrics";
import { StorageNotice } from "./storage-notice";
import { AboveTabBarContext } from "./tab-bar-visibility";
import { ToastHost } from "./toast-host";
import { TopBar, type TopBarProps } from "./top-bar";

interface ScreenProps extends TopBarProps {
  /** Scrolls the children, padded and spaced. Leave it off for a screen with its own list. */
  scroll?: boolean;
  /** Docked at the bottom, above the system keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The root of every route. It has a top bar if given a title, `back` or actions. */
export function Screen({ scroll = false, footer, children, ...bar }: ScreenProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const keyboardOpen = useSystemKeyboardOpen();
  const aboveTabBar = use(AboveTabBarContext);
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: keyboardOpen || aboveTabBar ? 0 : insets.bottom,
  };

  // Edge to edge, Android no longer resizes the window, so both platforms pad. The padding is
  // measured from this view's frame, which therefore has to start at the top of the window.
  return (
    <KeyboardAvoidingView behavior="padding" testID="screen" style={[styles.fill, theme.fill.page]}>
      <View role="main" style={[styles.column, safeArea]}>
        {Object.values(bar).some(Boolean) && <TopBar {...bar} />}
        {focused && <StorageNotice />}
        <View style={styles.fill}>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {focused && <ToastHost />}
        </View>
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  content: { flexGrow: 1, gap: SPACE.sm, padding: SPACE.sm },
});

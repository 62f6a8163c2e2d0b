import { Component, type ErrorInfo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { logError, readLog } from "@/lib/device/log";
import { shareText } from "@/lib/device/share-text";
import { useTheme } from "@/lib/stores/settings";
import { Button } from "./button";
import { EmptyState } from "./empty-state";

function shareLog(): void {
  shareText("hebrew-verbs-log", readLog()).catch((error: unknown) =>
    logError("Sharing the log", error),
  );
}

function CrashReport({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <ScrollView style={theme.fill.page} contentContainerStyle={styles.content}>
      <EmptyState
        icon="error"
        title={t("crash.title")}
        hint={t("crash.hint")}
        action={{ title: t("retry"), onPress: onRetry }}
      >
        <Button variant="text" title={t("crash.shareLog")} onPress={shareLog} />
      </EmptyState>
    </ScrollView>
  );
}

interface Props {
  /** Frames the report, for example with a way back. */
  frame?: (report: ReactElement) => ReactElement;
  children: ReactNode;
}

interface State {
  failed: boolean;
}

export class ErrorBoundary extends Component<Props, State> {
  override state: State = { failed: false };

  static getDerivedStateFromError(): State {
    return { failed: true };
  }

  override componentDidCatch(error: unknown, info: ErrorInfo): void {
    logError(`Rendering${info.componentStack ?? ""}`, error);
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    const report = <CrashReport onRetry={() => this.setState({ failed: false })} />;
    return this.props.frame?.(report) ?? report;
  }
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});

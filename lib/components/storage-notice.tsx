import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { create } from "zustand";
import { useTheme } from "@/lib/stores/settings";
import { userStorage, useStorageStatus } from "@/lib/stores/storage";
import { RADIUS, SPACE } from "@/lib/theme/metrics";
import { Button } from "./button";
import { IconButton } from "./icon-button";
import { Text } from "./text";

const useReadNotice = create(() => ({ dismissed: false }));

function Notice({ message, children }: { message: string; children: ReactNode }): ReactElement {
  const theme = useTheme();
  return (
    <View role="alert" aria-live="assertive" style={[styles.notice, theme.fill.dangerGround]}>
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

/** Tells the user that their data could not be saved or read. */
export function StorageNotice(): ReactElement | null {
  const { t } = useTranslation();
  const writeFailed = useStorageStatus((status) => status.writeFailed);
  const readFailed = useStorageStatus((status) => status.readFailed);
  const dismissed = useReadNotice((notice) => notice.dismissed);

  if (writeFailed) {
    return (
      <Notice message={t("storage.writeFailed")}>
        <Button
          variant="text"
          tone="danger"
          title={t("retry")}
          onPress={() => void userStorage.flush()}
        />
      </Notice>
    );
  }
  if (!readFailed || dismissed) return null;
  return (
    <Notice message={t("storage.readFailed")}>
      <IconButton
        icon="close"
        label={t("close")}
        onPress={() => useReadNotice.setState({ dismissed: true })}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", alignItems: "center", margin: SPACE.sm, borderRadius: RADIUS },
  message: { flex: 1, paddingLeft: SPACE.md, paddingVertical: SPACE.sm },
});

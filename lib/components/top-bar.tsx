import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/lib/theme/metrics";
import { IconButton } from "./icon-button";
import { Text } from "./text";

/** A screen opened by a link may have nothing behind it, and then leads to the dictionary. */
function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export interface TopBarProps {
  title?: string;
  /** Takes the place of a title that is more than plain text. */
  subject?: ReactNode;
  /** Shows the back arrow. A function takes the place of `goBack`. */
  back?: boolean | (() => void);
  /** Icon buttons at the right. */
  actions?: ReactNode;
}

export function TopBar({ title, subject, back = false, actions }: TopBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      {back && (
        <IconButton icon="back" label={t("back")} onPress={back === true ? goBack : () => back()} />
      )}
      <View style={[styles.title, !back && styles.inset]}>
        {title !== undefined && (
          <Text role="heading" variant="title" numberOfLines={2}>
            {title}
          </Text>
        )}
        {subject}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: "row", alignItems: "center", paddingHorizontal: SPACE.xs },
  title: { flex: 1, paddingHorizontal: SPACE.xs },
  inset: { paddingLeft: SPACE.lg - SPACE.xs },
});

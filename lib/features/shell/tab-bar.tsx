import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { Icon } from "@/lib/components/icons";
import { Pressable } from "@/lib/components/pressable";
import { Text } from "@/lib/components/text";
import { useTheme } from "@/lib/stores/settings";
import { MAX_CONTENT_WIDTH, RADIUS, SPACE } from "@/lib/theme/metrics";

/** `name` is both the icon and the key of the label. */
export const TABS = [
  { route: "index", name: "dictionary" },
  { route: "study", name: "study" },
  { route: "education", name: "education" },
  { route: "progress", name: "progress" },
  { route: "settings", name: "settings" },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const current = state.routes[state.index]?.name;

  function open(route: string): void {
    const target = state.routes.find(({ name }) => name === route)?.key;
    // A list with `useScrollToTop` listens for this.
    navigation.emit({ type: "tabPress", target, canPreventDefault: true });
    if (route !== current) navigation.navigate(route);
  }

  return (
    <View
      role="navigation"
      style={[styles.bar, theme.fill.page, theme.border.divider, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, name }) => {
          const selected = route === current;
          const tone = selected ? "accent" : "muted";
          return (
            <Pressable
              key={route}
              role="tab"
              selected={selected}
              onPress={() => open(route)}
              style={styles.tab}
            >
              <Icon name={name} size={26} tone={tone} />
              <Text
                tone={tone}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
                style={[styles.label, selected && styles.selected]}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: "center", borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, flexDirection: "row" },
  tab: {
    flex: 1,
    minWidth: 0,
    minHeight: 56,
    alignItems: "center",
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
  },
  // With a fixed line height, iOS would shrink the label far more than it needs.
  label: { fontSize: 11.5, lineHeight: Platform.OS === "ios" ? undefined : 16 },
  selected: { fontWeight: "600" },
});

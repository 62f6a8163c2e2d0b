import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/lib/stores/settings";
import { RADIUS, SPACE } from "@/lib/theme/metrics";
import { Text } from "./text";

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" aria-level={2} variant="label" tone="accent" style={styles.heading}>
      {title}
    </Text>
  );
}

export function Divider(): ReactElement {
  return <View style={[styles.divider, useTheme().fill.divider]} />;
}

interface SectionProps {
  title?: string;
  children: ReactNode;
}

/** A surface with a divider between its children. Render a dialog beside it, not inside. */
export function Section({ title, children }: SectionProps): ReactElement {
  const theme = useTheme();
  return (
    <View>
      {title !== undefined && <SectionHeading title={title} />}
      <View style={[styles.surface, theme.fill.surface]}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  surface: { borderRadius: RADIUS, overflow: "hidden" },
  divider: { height: StyleSheet.hairlineWidth },
});

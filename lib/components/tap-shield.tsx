import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

/** The longest gap between the two taps of a double tap. */
const DOUBLE_TAP_MS = 300;

/**
 * Covers its parent for a moment after it is mounted, so that the second half of a double tap does
 * not press whatever has just appeared under the finger. Give it a `key` to cover again.
 */
export function TapShield(): ReactElement | null {
  const [raised, setRaised] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setRaised(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!raised) return null;
  return <View aria-hidden onStartShouldSetResponder={() => true} style={styles.shield} />;
}

const styles = StyleSheet.create({ shield: { position: "absolute", inset: 0, zIndex: 1 } });

import DateTimePicker from "@react-native-community/datetimepicker";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { Dialog } from "@/lib/components/dialog";
import { atTime } from "@/lib/core/scheduling/reminder-times";
import { logError } from "@/lib/device/log";
import { timeLabel } from "@/lib/i18n/date-labels";
import { useTheme } from "@/lib/stores/settings";

/** A day on which no clocks change, so that every time exists on it. */
const PLAIN_DAY = new Date(2024, 0, 15);

interface TimePickerProps {
  title: string;
  /** "HH:mm". */
  time: string;
  /** Gets null on cancelling. */
  onDone: (time: string | null) => void;
}

function AndroidTimePicker({ time, onDone }: TimePickerProps): ReactElement {
  // The library opens its dialog again whenever a handler changes.
  const [handlers] = useState(() => ({
    onValueChange: (_: unknown, date: Date) => onDone(timeLabel(date)),
    onDismiss: () => onDone(null),
    onError: (error: Error) => {
      logError("Time picker", error);
      onDone(null);
    },
  }));
  return <DateTimePicker mode="time" is24Hour value={atTime(PLAIN_DAY, time)} {...handlers} />;
}

function IosTimePicker({ title, time, onDone }: TimePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { dark } = useTheme();
  const [value, setValue] = useState(() => atTime(PLAIN_DAY, time));
  const cancel = (): void => onDone(null);
  return (
    <Dialog
      visible
      title={title}
      onClose={cancel}
      actions={[
        { title: t("cancel"), onPress: cancel },
        { title: t("ok"), onPress: () => onDone(timeLabel(value)) },
      ]}
    >
      <DateTimePicker
        testID="time-picker"
        mode="time"
        display="spinner"
        locale={i18n.language}
        themeVariant={dark ? "dark" : "light"}
        value={value}
        onValueChange={(_, date) => setValue(date)}
        style={styles.wheel}
      />
    </Dialog>
  );
}

/** The phone's own time picker, open for as long as it is mounted. */
export const TimePicker = Platform.OS === "android" ? AndroidTimePicker : IosTimePicker;

const styles = StyleSheet.create({ wheel: { alignSelf: "center" } });

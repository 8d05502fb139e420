import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { Platform, PlatformColor, StyleSheet, Text } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type { DateTimePickerProps } from '../shared/platform/DateTimePickerProps';
import { toLocalDateTime } from '../shared/time/timeZone';
import { clock } from './clock';
import { getPickerInstants } from './getPickerInstants';

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, confirmLabel, cancelLabel, localeTag, colorScheme } = props;
  const instants = getPickerInstants(props, clock.getTimeZone());

  // The Android modal is memoized on its date alone, so it keeps its first callbacks.
  const latestPropsRef = useRef(props);
  useEffect(() => {
    latestPropsRef.current = props;
  });

  const renderTitle = useCallback(
    () => (
      <Text role="heading" style={[styles.title, { color: PlatformColor('label') }]}>
        {title}
      </Text>
    ),
    [title],
  );

  function handleConfirm(date: Date): void {
    const { localDate, localTime } = toLocalDateTime(date.getTime(), instants.timeZoneName);
    latestPropsRef.current.onConfirm(mode === 'date' ? localDate : localTime);
  }

  const platformProps =
    Platform.OS === 'android'
      ? { positiveButton: { label: confirmLabel }, negativeButton: { label: cancelLabel } }
      : ({
          customHeaderIOS: renderTitle,
          confirmTextIOS: confirmLabel,
          cancelTextIOS: cancelLabel,
          display: mode === 'date' ? 'inline' : 'spinner',
          // In time mode a locale would override the phone's 12- or 24-hour setting.
          locale: mode === 'date' ? localeTag : undefined,
          isDarkModeEnabled: colorScheme === 'dark',
          themeVariant: colorScheme,
        } as const);

  return (
    <DateTimePickerModal
      {...instants}
      {...platformProps}
      isVisible
      mode={mode}
      onConfirm={handleConfirm}
      onCancel={() => latestPropsRef.current.onCancel()}
    />
  );
}

const styles = StyleSheet.create({
  title: { padding: 16, textAlign: 'center' },
});

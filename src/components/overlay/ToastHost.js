import { useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTimingValue } from '../../hooks/useTimingValue';
import { ToastContext } from '../../hooks/useToast';
import { sizes, spacing, useThemedStyles } from '../../theme';
import Notice from '../Notice';
import Touchable from '../Touchable';

const TOAST_DURATION_MS = 6000;
const TOP_OFFSET = 86;

/** Appears below the header, clear of its buttons and of the keyboard. */
const Toast = ({ message, tone = 'error', onDismiss }) => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const opacity = useTimingValue(1, { initialValue: 0 });
  // Notice announces errors itself.
  useAnnouncement(tone !== 'error' && message);

  return (
    <Animated.View
      style={[styles.toast, { top: insets.top + TOP_OFFSET, opacity }]}
    >
      <Touchable onPress={onDismiss}>
        <Notice message={message} tone={tone} style={styles.notice} />
      </Touchable>
    </Animated.View>
  );
};

const ToastHost = ({ children }) => {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
};

export default ToastHost;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    toast: { position: 'absolute', left: spacing.lg, right: spacing.lg },
    notice: {
      minHeight: sizes.control + spacing.sm,
      borderWidth: 1,
      boxShadow: `0 6px 20px -4px ${colors.backdrop}`,
    },
  });

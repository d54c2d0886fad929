import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../../constants/theme';
import { Button, type ButtonAction } from './Button';
import { Row } from './Layout';
import { Text } from './Text';
import { createThemedStyles, ThemeContext } from './theme';

const MESSAGE_DURATION_MS = 4500;
const ACTION_DURATION_MS = 9000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 80;

interface Toast {
  message: string;
  action?: ButtonAction;
}

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useShowToast(): (toast: Toast) => void {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useShowToast must be called inside ToastProvider');
  return showToast;
}

function ToastView({
  toast: { message, action },
  onDismiss,
}: {
  toast: Toast;
  onDismiss: () => void;
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.layer, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Row gap="lg" role="alert" style={styles.toast} testID="toast">
        <Text variant="caption" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            variant="link"
            label={action.label}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </Row>
    </View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <ThemeContext value="night">
        {toast && <ToastView toast={toast} onDismiss={() => setToast(null)} />}
      </ThemeContext>
    </ToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.raised,
    borderColor: colors.muted,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  message: { flex: 1, paddingVertical: SPACING.lg },
}));

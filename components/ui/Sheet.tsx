import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../../constants/theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { createThemedStyles } from './theme';

interface Props {
  title: string;
  /** Called for the close button, the backdrop and Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** A modal bottom sheet, open while it is mounted. */
export function Sheet({ title, onClose, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={styles.sheet}>
          <Row justify="space-between" style={styles.header}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} variant="plain" onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    backgroundColor: colors.background,
    borderColor: colors.line,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  header: { padding: SPACING.lg, paddingRight: SPACING.sm, paddingBottom: SPACING.sm },
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.md },
}));

import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SPACING } from '../../constants/theme';
import { Notice } from '../ui/Notice';
import { createThemedStyles } from '../ui/theme';
import { useShowToast } from '../ui/Toast';
import { useDatabase } from './appContext';

/** Reports failed writes until they succeed, and quarantined records once. */
export function StorageBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const showToast = useShowToast();
  const { storage } = useDatabase();
  const { hasFailedWrites, hasQuarantinedRecords } = useStore(storage.status);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => storage.flushWrites());
    return () => subscription.remove();
  }, [storage]);

  useEffect(() => {
    if (!hasQuarantinedRecords) return;
    showToast({ message: t('common.storage.unreadable') });
    storage.status.setState({ hasQuarantinedRecords: false });
  }, [hasQuarantinedRecords, showToast, storage, t]);

  if (!hasFailedWrites) return null;
  return (
    <SafeAreaView edges={['top', 'left', 'right']} role="alert" style={styles.banner}>
      <Notice
        tone="danger"
        icon={HardDrive}
        title={t('common.storage.writeFailed')}
        action={{ label: t('common.retry'), onPress: () => storage.flushWrites() }}
      />
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { padding: SPACING.sm, backgroundColor: colors.background },
}));

import { useFocusEffect, useRouter } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import Glasses from 'lucide-react-native/icons/glasses';
import { use, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase, useSetting } from '../root/appContext';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Sheet } from '../ui/Sheet';
import { TwilightBackdrop } from '../ui/TwilightBackdrop';
import { SafetySummary } from './SafetySummary';

function SafetySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { settings } = useDatabase();
  return (
    <Sheet title={t('safetyGate.sheetTitle')} onClose={onClose}>
      <SafetySummary />
      <Button
        label={t('safetyGate.acknowledge')}
        onPress={() => settings.update({ safetyAcknowledged: true })}
      />
      <Button
        variant="secondary"
        label={t('safetyGate.openGuide')}
        onPress={() => router.navigate('/safety')}
      />
    </Sheet>
  );
}

function SafetyPrompt() {
  const { t } = useTranslation();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // A Modal covers every route, so the sheet is mounted only while this route has focus.
  useFocusEffect(
    useCallback(() => {
      setIsSheetOpen(true);
      return () => setIsSheetOpen(false);
    }, []),
  );

  return (
    <Screen
      backdrop={<TwilightBackdrop />}
      header={isTab ? undefined : <ScreenHeader hasBackButton />}
      testID="safety-gate-screen"
    >
      <EmptyState
        icon={Glasses}
        title={t('safety.summary.glasses.title')}
        body={t('safetyGate.promptBody')}
        action={{ label: t('safetyGate.openSheet'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && <SafetySheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}

/** Wraps a whole screen, which is not mounted until the safety sheet has been acknowledged. */
export function SafetyGate({ children }: { children: ReactNode }) {
  return useSetting('safetyAcknowledged') ? children : <SafetyPrompt />;
}

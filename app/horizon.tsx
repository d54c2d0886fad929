import { useRouter } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { useMemo } from 'react';

import { HorizonInstrument } from '../components/horizon/HorizonInstrument';
import { HorizonLabelNotice } from '../components/horizon/HorizonLabelNotice';
import { ObstacleGuide } from '../components/horizon/ObstacleGuide';
import { useSelection } from '../components/plans/useSelection';
import { useFormatter } from '../components/root/LocaleProvider';
import { SafetyGate } from '../components/safety/SafetyGate';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { getHorizonTarget } from '../services/horizon/target';
import { joinDetails } from '../services/i18n/formatter';

export default function HorizonRoute() {
  const { t, formatPlaceName, formatEventDate } = useFormatter();
  const router = useRouter();
  const observation = useSelection();
  const target = useMemo(() => getHorizonTarget(observation), [observation]);
  const subtitle = joinDetails(
    formatPlaceName(observation.place),
    formatEventDate(observation.eventId, 'short'),
  );
  return (
    <SafetyGate>
      <Screen
        header={<ScreenHeader hasBackButton title={t('horizon.title')} subtitle={subtitle} />}
        testID="horizon-screen"
      >
        {target ? (
          <>
            <HorizonInstrument observation={observation} target={target} />
            <HorizonLabelNotice observation={observation} />
            <ObstacleGuide target={target} />
          </>
        ) : (
          <EmptyState
            icon={Compass}
            title={t('home.notVisible.title')}
            body={t('horizon.notVisible')}
            action={{
              label: t('home.notVisible.action'),
              onPress: () => router.navigate('/search'),
            }}
          />
        )}
      </Screen>
    </SafetyGate>
  );
}

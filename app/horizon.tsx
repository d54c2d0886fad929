import Compass from 'lucide-react-native/icons/compass';
import { useMemo } from 'react';

import { NotVisibleState } from '../components/eclipse/NotVisibleState';
import { HorizonInstrument } from '../components/horizon/HorizonInstrument';
import { HorizonLabelNotice } from '../components/horizon/HorizonLabelNotice';
import { ObstacleGuide } from '../components/horizon/ObstacleGuide';
import { useSelection } from '../components/plans/useSelection';
import { useFormatter } from '../components/root/LocaleProvider';
import { SafetyGate } from '../components/safety/SafetyGate';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { getHorizonTarget } from '../services/horizon/target';
import { joinDetails } from '../services/i18n/formatter';

export default function HorizonRoute() {
  const { t, formatPlaceName, formatEventDate } = useFormatter();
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
          <NotVisibleState icon={Compass} body={t('horizon.notVisible')} />
        )}
      </Screen>
    </SafetyGate>
  );
}

import { SafetyGate } from '../../components/safety/SafetyGate';
import { SkyScreen } from '../../components/sky/SkyScreen';

export default function SkyRoute() {
  return (
    <SafetyGate>
      <SkyScreen />
    </SafetyGate>
  );
}

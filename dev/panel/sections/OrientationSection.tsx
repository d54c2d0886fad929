import { useStore } from 'zustand';

import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { Column, Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { normalizeBearing } from '../../../services/geo/sphere';
import { orientationStore, SENSOR_MODES } from '../../standIns/orientation';
import { StoreChoice } from '../StoreChoice';

const HEADING_STEPS_DEG = [-45, -10, -1, 1, 10, 45];

export default function OrientationSection() {
  const { headingDeg } = useStore(orientationStore);
  return (
    <Card title="Orientation">
      <Column>
        <Text variant="caption" color="muted">
          headingDeg: {headingDeg} (magnetic)
        </Text>
        <Row isWrapping gap="xs">
          {HEADING_STEPS_DEG.map((stepDeg) => (
            <Chip
              key={stepDeg}
              label={`${stepDeg > 0 ? '+' : ''}${stepDeg}°`}
              onPress={() =>
                orientationStore.setState({ headingDeg: normalizeBearing(headingDeg + stepDeg) })
              }
            />
          ))}
        </Row>
      </Column>
      <StoreChoice
        store={orientationStore}
        field="pitchDeg"
        values={[-90, -45, 0, 5, 15, 40, 80]}
      />
      <StoreChoice store={orientationStore} field="rollDeg" values={[-20, -5, 0, 5, 20]} />
      <StoreChoice
        store={orientationStore}
        field="compass"
        values={['calibrated', 'uncalibrated', 'failed']}
      />
      <StoreChoice store={orientationStore} field="sensors" values={SENSOR_MODES} />
    </Card>
  );
}

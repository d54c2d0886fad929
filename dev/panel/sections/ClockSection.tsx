import { useOptionalSelection } from '../../../components/plans/useSelection';
import { useClockValue } from '../../../components/root/useClockValue';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { TextField } from '../../../components/ui/TextField';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_SECOND } from '../../../constants/units';
import type { Circumstances } from '../../../services/eclipse';
import { clockStore, devClock, setDevClock } from '../../standIns/clock';

const RATES = [0, 1, 10, 60, 600];

function listJumps(circumstances: Circumstances | undefined): [label: string, timeMs: number][] {
  if (!circumstances || circumstances.status === 'none') return [];
  const { c1, c4, milestones } = circumstances;
  return [
    ['c1 − 10 d', c1 - 10 * MS_PER_DAY],
    ['c1 − 2 d', c1 - 2 * MS_PER_DAY],
    ['c1 − 2 h', c1 - 2 * MS_PER_HOUR],
    ...milestones.map(({ id, timeMs }): [string, number] => [
      `${id} − 10 s`,
      timeMs - 10 * MS_PER_SECOND,
    ]),
    ['c4 + 1 d', c4 + MS_PER_DAY],
  ];
}

function jumpToIsoTime(text: string): void {
  const timeMs = Date.parse(text);
  if (Number.isFinite(timeMs)) setDevClock(timeMs);
}

export default function ClockSection() {
  const circumstances = useOptionalSelection()?.circumstances;
  const isoTime = useClockValue((nowMs) => new Date(nowMs).toISOString().slice(0, 19));
  const selectedRate = useClockValue(() => clockStore.getState().rate);
  return (
    <Card title="Clock">
      <Text variant="figure">{isoTime}Z</Text>
      <Row isWrapping gap="xs">
        <Chip label="Real time" onPress={() => setDevClock(Date.now(), 1)} />
        {listJumps(circumstances).map(([label, timeMs]) => (
          <Chip key={label} label={label} onPress={() => setDevClock(timeMs)} />
        ))}
      </Row>
      <Row isWrapping gap="xs" role="radiogroup" aria-label="rate">
        {RATES.map((rate) => (
          <Chip
            key={rate}
            role="radio"
            label={`${rate}×`}
            isSelected={rate === selectedRate}
            onPress={() => setDevClock(devClock.getTimeMs(), rate)}
          />
        ))}
      </Row>
      <TextField
        label="Jump to"
        placeholder="2026-08-13T00:00Z"
        onSubmitEditing={({ nativeEvent }) => jumpToIsoTime(nativeEvent.text)}
      />
    </Card>
  );
}

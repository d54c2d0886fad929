import { useStore } from 'zustand';

import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { keepAwakeStore } from '../../standIns/keepAwake';
import { speechStore } from '../../standIns/speech';
import { vibrationStore } from '../../standIns/vibration';
import { StoreChoice } from '../StoreChoice';

export default function CuesSection() {
  const { utterances } = useStore(speechStore);
  const { lastPattern } = useStore(vibrationStore);
  const { tags } = useStore(keepAwakeStore);
  return (
    <Card title="Speech">
      <StoreChoice store={speechStore} field="isAudible" values={[false, true]} />
      <Text variant="caption" color="muted">
        Last vibration: {lastPattern ?? 'none'} · Wake locks: {tags.join(', ') || 'none'}
      </Text>
      {utterances.map(({ text, language, timeMs }, index) => (
        <Text key={index} variant="caption">
          {new Date(timeMs).toISOString().slice(11, 19)}Z [{language}] {text}
        </Text>
      ))}
      {utterances.length > 0 && (
        <Button
          variant="secondary"
          label="Clear speech log"
          onPress={() => speechStore.setState({ utterances: [] })}
        />
      )}
    </Card>
  );
}

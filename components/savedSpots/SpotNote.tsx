import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';

import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

/** Shows a spot's note, or invites one. */
export function SpotNote({ note, onPress }: { note: string; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} testID="spot-note">
      <Row gap="md" align="flex-start">
        <IconTile icon={NotebookPen} />
        <Column isFlexible>
          <Text variant="captionStrong" color="accent">
            {t(note ? 'savedSpots.yourNote' : 'savedSpots.addNote')}
          </Text>
          <Text color={note ? 'text' : 'muted'}>
            {note || t('savedSpots.form.notePlaceholder')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

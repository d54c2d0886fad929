import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SavedSpot } from '../../database/savedSpots';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { EditSpotSheet } from './EditSpotSheet';

/** Shows a spot's note, or invites one. Pressing it opens the form. */
export function SpotNote({ spot }: { spot: SavedSpot }) {
  const { t } = useTranslation();
  const [isFormOpen, setIsFormOpen] = useState(false);
  return (
    <>
      <Card onPress={() => setIsFormOpen(true)} testID="spot-note">
        <Row gap="md" align="flex-start">
          <IconTile icon={NotebookPen} />
          <Column isFlexible>
            <Text variant="captionStrong" color="accent">
              {t(spot.note ? 'savedSpots.yourNote' : 'savedSpots.addNote')}
            </Text>
            <Text color={spot.note ? 'text' : 'muted'}>
              {spot.note || t('savedSpots.form.notePlaceholder')}
            </Text>
          </Column>
        </Row>
      </Card>
      {isFormOpen && <EditSpotSheet spot={spot} onClose={() => setIsFormOpen(false)} />}
    </>
  );
}

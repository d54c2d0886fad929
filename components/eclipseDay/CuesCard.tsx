import AudioLines from 'lucide-react-native/icons/audio-lines';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useDatabase, useSetting } from '../root/appContext';
import { Card, Divider } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';
import { BackupNotice } from './BackupNotice';
import { useSessionState } from './eclipseDayContext';
import { PositionNotice } from './PositionNotice';
import { useCueSetup } from './useCueSetup';

interface RehearsalOffer {
  /** False from C1 to C4. */
  isAvailable: boolean;
  onStart: () => void;
}

/** The cue switch and the rehearsal, below their notices. On the day, Live shows PositionNotice. */
export function CuesCard({ rehearsal }: { rehearsal: RehearsalOffer | null }) {
  const { t } = useTranslation();
  const { setCuesEnabled } = useCueSetup();
  const { live } = useSessionState();
  const { isGlassesOnPending } = useStore(useDatabase().cueState);
  const cuesEnabled = useSetting('cuesEnabled');
  const disabledDetail = isGlassesOnPending ? 'cues.detail.pending' : 'cues.detail.disabled';
  return (
    <>
      {cuesEnabled && live === null && <PositionNotice />}
      {cuesEnabled && <BackupNotice />}
      <Card padding="list">
        <SwitchRow
          leading={<IconTile icon={AudioLines} />}
          title={t('cues.title')}
          detail={t(cuesEnabled ? 'cues.detail.enabled' : disabledDetail)}
          value={cuesEnabled}
          onChange={(isEnabled) => void setCuesEnabled(isEnabled)}
        />
        {rehearsal && (
          <>
            <Divider />
            <ListRow
              leading={<IconTile icon={Repeat} />}
              title={t('sky.rehearsal.start')}
              detail={t(rehearsal.isAvailable ? 'sky.rehearsal.hint' : 'sky.rehearsal.unavailable')}
              onPress={rehearsal.isAvailable ? rehearsal.onStart : undefined}
            />
          </>
        )}
      </Card>
    </>
  );
}

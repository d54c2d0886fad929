import Mountain from 'lucide-react-native/icons/mountain';
import Sailboat from 'lucide-react-native/icons/sailboat';

import type { Observation } from '../../services/places/observation';
import { formatHorizonLabel } from '../../services/skyline/horizonLabel';
import { getSkyline } from '../../services/skyline/skyline';
import { useFormatter } from '../root/LocaleProvider';
import { Notice } from '../ui/Notice';

const TONES = { above: 'info', marginal: 'warning', hidden: 'danger' } as const;

/** Renders nothing for a place without terrain data. */
export function HorizonLabelNotice({ observation }: { observation: Observation }) {
  const formatter = useFormatter();
  const skyline = getSkyline(observation);
  const label = formatHorizonLabel(formatter, observation);
  if (!skyline || !label) return null;
  return (
    <Notice
      tone={TONES[skyline.verdict]}
      icon={skyline.isOverOpenSea ? Sailboat : Mountain}
      title={label}
      body={formatter.t('skyline.caveat')}
      testID="horizon-label"
    />
  );
}

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { findCentralLine } from '../../services/eclipse';
import type { Observation } from '../../services/places/observation';
import { useFormatter } from '../root/LocaleProvider';
import { Notice } from '../ui/Notice';

/** Renders nothing unless the place is at the edge of the path. */
export function EdgeNotice({ observation }: { observation: Observation }) {
  const { t, formatDirection } = useFormatter();
  if (!observation.circumstances.isAtEdge) return null;

  const centralLine = findCentralLine(observation.eventId, observation.place);
  const advice = centralLine
    ? t('eclipse.edge.move', { direction: formatDirection(centralLine.bearingDeg) })
    : '';
  return (
    <Notice
      tone="danger"
      icon={TriangleAlert}
      title={t('eclipse.edge.title')}
      body={`${t('eclipse.edge.body')} ${advice}`}
    />
  );
}

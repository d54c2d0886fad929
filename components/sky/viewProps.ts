import type { ReactNode } from 'react';

import type { VisibleCircumstances } from '../../services/eclipse';
import type { Observation } from '../../services/places/observation';
import type { SceneLayout } from './scene/sceneLayout';

export interface VisibleObservation extends Observation {
  circumstances: VisibleCircumstances;
}

export function isVisibleObservation(observation: Observation): observation is VisibleObservation {
  return observation.circumstances.status !== 'none';
}

export interface SkyViewProps {
  layout: SceneLayout;
  observation: VisibleObservation;
  /** The cards that follow the view's own content. */
  footer: ReactNode;
}

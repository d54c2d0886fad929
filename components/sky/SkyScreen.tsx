import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';

import { planRehearsal } from '../../services/eclipseDay/rehearsal';
import { CuesCard } from '../eclipseDay/CuesCard';
import { useSessionState } from '../eclipseDay/eclipseDayContext';
import { useSelection } from '../plans/useSelection';
import { Column } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { useElementSize } from '../ui/useElementSize';
import { ClockScope } from './ClockScope';
import { LiveView } from './LiveView';
import { NotVisibleView } from './NotVisibleView';
import { PreviewView } from './PreviewView';
import { RehearsalView } from './RehearsalView';
import { getSceneLayout } from './scene/sceneLayout';
import { SkyHeader } from './SkyHeader';
import { SkyLinks } from './SkyLinks';
import { useSkyMode } from './useSkyMode';
import { isVisibleObservation } from './viewProps';

export function SkyScreen() {
  const selection = useSelection();
  const { live, isForeground } = useSessionState();
  const isFocused = useIsFocused();
  const isInProgress = live?.isInProgress ?? false;
  const [mode, setMode] = useSkyMode(isInProgress, isFocused && isForeground);
  const [screenSize, handleScreenLayout] = useElementSize();
  const [{ height: headerHeight }, handleHeaderLayout] = useElementSize();
  const sceneSize = live ? 'compact' : 'regular';
  const layout = useMemo(
    () => getSceneLayout(screenSize, headerHeight, sceneSize),
    [screenSize, headerHeight, sceneSize],
  );
  const rehearsal = useMemo(() => planRehearsal(selection.circumstances), [selection]);
  const observation = mode === 'live' && live ? live.observation : selection;

  function renderView() {
    const footer = (
      <>
        <CuesCard
          rehearsal={
            rehearsal && { isAvailable: !isInProgress, onStart: () => setMode('rehearsal') }
          }
        />
        <SkyLinks observation={selection} />
      </>
    );
    if (!isVisibleObservation(observation)) {
      return <NotVisibleView layout={layout} observation={observation} />;
    }
    const viewProps = { layout, observation, footer };
    const key = `${observation.eventId}:${observation.circumstances.locationKey}`;
    const openPreview = () => setMode('preview');
    if (mode === 'live') return <LiveView {...viewProps} live={live} onOpenPreview={openPreview} />;
    if (mode === 'rehearsal' && rehearsal) {
      return (
        <RehearsalView
          key={key}
          layout={layout}
          observation={observation}
          rehearsal={rehearsal}
          onEnd={openPreview}
        />
      );
    }
    return (
      <PreviewView
        key={key}
        {...viewProps}
        onOpenLive={isInProgress ? () => setMode('live') : undefined}
      />
    );
  }

  return (
    <Screen layout="fullBleed" testID="sky-screen">
      {isFocused && <StatusBar style="light" />}
      <Column isFlexible onLayout={handleScreenLayout} testID="sky-content">
        <SkyHeader
          place={observation.place}
          isNarrow={screenSize.width > 0 && layout.isNarrow}
          mode={mode}
          onChangeMode={setMode}
          onLayout={handleHeaderLayout}
        />
        <ClockScope isTicking={isFocused}>{screenSize.width > 0 && renderView()}</ClockScope>
      </Column>
    </Screen>
  );
}

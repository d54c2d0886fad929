import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ContactTable } from '../../components/eclipse/ContactTable';
import { Countdown } from '../../components/eclipse/Countdown';
import { EdgeNotice } from '../../components/eclipse/EdgeNotice';
import { LowSunNotice } from '../../components/eclipse/LowSunNotice';
import { NotVisibleNotice } from '../../components/eclipse/NotVisibleNotice';
import { ObservationStats } from '../../components/eclipse/ObservationStats';
import { PlaceHero } from '../../components/eclipse/PlaceHero';
import { useChoosePlaceAction } from '../../components/eclipse/useChoosePlaceAction';
import { HomeLinks } from '../../components/home/HomeLinks';
import { LiveButton } from '../../components/home/LiveButton';
import { MapThumbnail } from '../../components/map/MapThumbnail';
import { EventSelector } from '../../components/plans/EventSelector';
import { useSelection } from '../../components/plans/useSelection';
import { NearestTotalityCard } from '../../components/spots/NearestTotalityCard';
import { AfterFirstPaint } from '../../components/ui/AfterFirstPaint';
import { Row } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { TwilightBackdrop } from '../../components/ui/TwilightBackdrop';
import { SPACING } from '../../constants/theme';

export default function HomeRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const choosePlaceAction = useChoosePlaceAction();
  const observation = useSelection();
  const { circumstances } = observation;
  return (
    <Screen backdrop={<TwilightBackdrop />} testID="home-screen">
      <Row style={styles.topBar}>
        <EventSelector />
      </Row>
      <PlaceHero observation={observation} onChangePlace={choosePlaceAction.onPress} />
      <Countdown circumstances={circumstances} />
      <LiveButton circumstances={circumstances} />
      <EdgeNotice observation={observation} />
      <LowSunNotice
        circumstances={circumstances}
        action={{ label: t('horizon.title'), onPress: () => router.navigate('/horizon') }}
      />
      {circumstances.status === 'none' && (
        <NotVisibleNotice circumstances={circumstances} action={choosePlaceAction} />
      )}
      <AfterFirstPaint>
        <NearestTotalityCard observation={observation} />
      </AfterFirstPaint>
      {circumstances.status !== 'none' && (
        <>
          <ObservationStats observation={observation} />
          <ContactTable observation={observation} />
          <AfterFirstPaint>
            <MapThumbnail observation={observation} />
            <HomeLinks observation={observation} />
          </AfterFirstPaint>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  topBar: { paddingTop: SPACING.lg, zIndex: 1 },
});

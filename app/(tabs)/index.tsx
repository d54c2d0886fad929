import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ContactTable } from '../../components/eclipse/ContactTable';
import { EdgeNotice } from '../../components/eclipse/EdgeNotice';
import { LowSunNotice } from '../../components/eclipse/LowSunNotice';
import { NotVisibleNotice } from '../../components/eclipse/NotVisibleNotice';
import { PlaceHero } from '../../components/eclipse/PlaceHero';
import { HomeCountdown } from '../../components/home/HomeCountdown';
import { HomeStats } from '../../components/home/HomeStats';
import { EventSelector } from '../../components/plans/EventSelector';
import { useSelection } from '../../components/plans/useSelection';
import { RemindersRow } from '../../components/reminders/RemindersRow';
import { NearestTotalityCard } from '../../components/spots/NearestTotalityCard';
import { AfterFirstPaint } from '../../components/ui/AfterFirstPaint';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { TwilightBackdrop } from '../../components/ui/TwilightBackdrop';
import { SPACING } from '../../constants/theme';

export default function HomeRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const observation = useSelection();
  const { circumstances } = observation;
  const openSearch = () => router.navigate('/search');
  return (
    <Screen backdrop={<TwilightBackdrop />} testID="home-screen">
      <Row style={styles.topBar}>
        <EventSelector />
      </Row>
      <PlaceHero observation={observation} onChangePlace={openSearch} />
      <HomeCountdown circumstances={circumstances} />
      <EdgeNotice observation={observation} />
      <LowSunNotice
        circumstances={circumstances}
        action={{ label: t('horizon.title'), onPress: () => router.navigate('/horizon') }}
      />
      {circumstances.status === 'none' && (
        <NotVisibleNotice
          circumstances={circumstances}
          action={{ label: t('home.notVisible.action'), onPress: openSearch }}
        />
      )}
      <AfterFirstPaint>
        <NearestTotalityCard observation={observation} />
      </AfterFirstPaint>
      {circumstances.status !== 'none' && (
        <>
          <HomeStats observation={observation} />
          <ContactTable observation={observation} />
          <Card padding="list">
            <RemindersRow observation={observation} />
          </Card>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  topBar: { paddingTop: SPACING.lg, zIndex: 1 },
});

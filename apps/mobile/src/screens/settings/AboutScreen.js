import { CATALOG_CREDITS } from '@dwindle/catalog';
import Constants from 'expo-constants';

import { AppLogo } from '../../components/AppLogo';
import {
  AppText,
  Card,
  Column,
  ListCard,
  ListRow,
  Note,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '../../components/common';

const PRIVACY_POINTS = [
  {
    icon: 'phone-portrait-outline',
    title: 'Your data stays on this phone',
    subtitle: 'There is no account, no advertising and no tracking.',
  },
  {
    icon: 'search-outline',
    title: 'Finding a drink',
    subtitle:
      'Your search and market, or a barcode, go to Dwindle’s server with no name or identifier.',
  },
  {
    icon: 'chatbubble-ellipses-outline',
    title: 'The Coach',
    subtitle: 'Once you agree, your messages and a summary of your plan go to an AI provider.',
  },
];

const HEALTH_POINTS = [
  {
    icon: 'medkit-outline',
    title: 'Dwindle is not medical advice',
    subtitle:
      'Ask a doctor if you are pregnant, take medicine or have a heart condition. For chest pain, fainting or an irregular heartbeat, call emergency services.',
  },
  {
    icon: 'speedometer-outline',
    title: '400 mg a day is for healthy adults',
    subtitle:
      'It counts coffee and every other source. The guidance is 200 mg in pregnancy and 2.5 mg per kg under 18, from Health Canada and EFSA.',
  },
  {
    icon: 'hourglass-outline',
    title: 'Withdrawal passes',
    subtitle:
      'Headaches or tiredness can start 12 to 24 hours after cutting down, and usually last 2 to 9 days.',
  },
  {
    icon: 'moon-outline',
    title: 'Caffeine at bedtime is an estimate',
    subtitle: 'It assumes that half leaves your body every 5 hours. People vary widely.',
  },
];

function renderPoint(point) {
  return <ListRow key={point.title} {...point} />;
}

function renderCredit({ id, name, url, terms }) {
  return <ListRow key={id} title={name} subtitle={`${terms}\n${url.replace('https://', '')}`} />;
}

export function AboutScreen({ navigation }) {
  return (
    <Screen header={<ScreenHeader title="About" onBack={navigation.goBack} />}>
      <Card>
        <Column gap="xs" align="center">
          <AppLogo size={72} />
          <AppText variant="heading">Dwindle</AppText>
          <AppText variant="small" tone="muted" align="center">
            A little less each week · Version {Constants.expoConfig.version}
          </AppText>
        </Column>
      </Card>

      <SectionHeader
        title="Privacy"
        linkLabel="Privacy policy"
        onLinkPress={() => navigation.navigate('Privacy')}
      />
      <ListCard>{PRIVACY_POINTS.map(renderPoint)}</ListCard>

      <SectionHeader
        title="Your health"
        linkLabel="Terms of use"
        onLinkPress={() => navigation.navigate('Terms')}
      />
      <ListCard>{HEALTH_POINTS.map(renderPoint)}</ListCard>

      <SectionHeader title="Drink catalog" />
      <Note>
        The figures come from these sources. Recipes change, so trust the label on your can.
      </Note>
      <ListCard>{CATALOG_CREDITS.map(renderCredit)}</ListCard>
    </Screen>
  );
}

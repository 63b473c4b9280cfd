import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText, Card, IconCircle, Row, Screen, ScreenHeader } from '../../components/common';
import { PRIVACY_POLICY } from './privacyPolicy';
import { TERMS_OF_USE } from './termsOfUse';

function DocumentSection({ icon, heading, paragraphs }) {
  return (
    <Card gap="sm">
      <Row gap="md">
        <IconCircle icon={icon} size={36} />
        <AppText variant="subheading" role="heading" aria-level={2} style={styles.heading}>
          {heading}
        </AppText>
      </Row>
      {paragraphs.map(paragraph => (
        <AppText key={paragraph} tone="muted" selectable>
          {paragraph}
        </AppText>
      ))}
    </Card>
  );
}

function DocumentScreen({ title, summary, sections }) {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
      <AppText tone="muted">{summary}</AppText>
      {sections.map(section => (
        <DocumentSection key={section.heading} {...section} />
      ))}
    </Screen>
  );
}

export function TermsScreen() {
  return <DocumentScreen {...TERMS_OF_USE} />;
}

export function PrivacyScreen() {
  return <DocumentScreen {...PRIVACY_POLICY} />;
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
});

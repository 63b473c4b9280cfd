import { Platform, ScrollView, StyleSheet } from 'react-native';

import { BillingSection } from './BillingSection';
import { CatalogSection } from './CatalogSection';
import { ClockSection } from './ClockSection';
import { CoachSection } from './CoachSection';
import { NetworkSection } from './NetworkSection';
import { NotifierSection } from './NotifierSection';
import { SampleSection } from './SampleSection';
import { StorageSection } from './StorageSection';
import { WatchSection } from './WatchSection';
import { WidgetsSection } from './WidgetsSection';

/** Each section receives `{ devState, services, relaunchApp }`. */
export function DevPanel(props) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <ClockSection {...props} />
      <SampleSection {...props} />
      <StorageSection {...props} />
      <CatalogSection {...props} />
      <CoachSection {...props} />
      {/* A phone has the real adapters for the rest. */}
      {Platform.OS === 'web' && (
        <>
          <NetworkSection {...props} />
          <BillingSection {...props} />
          <NotifierSection {...props} />
          <WatchSection {...props} />
          <WidgetsSection {...props} />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, paddingHorizontal: 24, paddingVertical: 56 },
});

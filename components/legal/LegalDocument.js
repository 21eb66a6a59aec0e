import { ScrollView, StyleSheet } from 'react-native';

import { GUTTER, SPACING } from '../../constants/layout';
import { useBottomInset } from '../../hooks/useBottomInset';
import Text from '../Text';
import LegalSection from './LegalSection';

/** Shows a text of `functions/shared/legal`, followed by `children`. */
export default function LegalDocument({ summary, sections, children }) {
  const paddingBottom = useBottomInset();
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      <Text color="textSecondary" style={styles.summary}>
        {summary}
      </Text>
      {sections.map((section) => (
        <LegalSection key={section.heading} section={section} />
      ))}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: GUTTER },
  summary: { fontSize: 17, lineHeight: 25 },
});

import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';

/**
 * Names a part of the form.
 * @param {{ title: string }} props
 */
export const Label = ({ title }) => (
  <Text role="heading" aria-level={2} variant="label" tone="muted" style={styles.label}>
    {title}
  </Text>
);

const styles = StyleSheet.create({ label: { marginTop: 8, marginBottom: 2 } });

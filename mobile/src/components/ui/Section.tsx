import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface SectionProps {
  label: string;
  icon?: IconName;
  /** Sits at the far end of the label's line. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ label, icon, action, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        {icon && <Icon name={icon} size={18} color="muted" />}
        <Text variant="label" role="heading" style={styles.label}>
          {label}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
});

import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, size, space, usePalette } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave it out for a chip that acts rather than toggles. */
  selected?: boolean;
  icon?: IconName;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  icon,
  disabled,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const palette = usePalette();
  const ink = selected ? 'inverse' : 'ink';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={accessibilityLabel ?? label}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.chip, { backgroundColor: selected ? palette.ink : palette.fill }]}>
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text variant="small" color={ink} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** One line that scrolls sideways, out to the edges of a padded screen or sheet. */
  scrolls?: boolean;
}

export function ChipRow({ children, scrolls }: ChipRowProps): ReactElement {
  return scrolls ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}>
      {children}
    </ScrollView>
  ) : (
    <View style={styles.wrapped}>{children}</View>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    paddingVertical: space.xs,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.xl },
  line: { gap: space.sm, paddingHorizontal: space.xl },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});

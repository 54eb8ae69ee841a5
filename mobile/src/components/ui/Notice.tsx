import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../theme';
import { useEmphasisFill, type Emphasis } from './Badge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  title?: string;
  color?: Emphasis;
  icon?: IconName;
  /** Buttons, laid out under the message. */
  children?: ReactNode;
}

/** A banner for what stays true: offline, a failed save, sample prices. */
export function Notice({
  message,
  title,
  color = 'body',
  icon,
  children,
}: NoticeProps): ReactElement {
  const alarming = color === 'warning' || color === 'danger';
  return (
    <View
      role={color === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: useEmphasisFill(color) }]}>
      <View style={styles.row}>
        <Icon
          name={icon ?? (alarming ? 'warning-outline' : 'information-circle-outline')}
          size={18}
          color={color}
        />
        <View style={styles.words}>
          {title ? <Text variant="small">{title}</Text> : null}
          <Text variant="caption" color={title ? 'body' : color}>
            {message}
          </Text>
        </View>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.sm, padding: space.md, borderRadius: radius.control },
  row: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1, gap: space.xxs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});

import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  colors,
  radius,
  size,
  space,
  textGrowth,
  TextGrowthContext,
  ToneContext,
} from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** How far the end of a tab's content must stay from the bottom, to clear the floating bar. */
export function useTabBarClearance(): number {
  return useSafeAreaInsets().bottom + size.tabBar + space.xxl + space.sm;
}

interface ScreenProps {
  title?: string;
  subtitle?: string;
  /** Given by pushed screens. A screen without it is a tab, and leaves room for the tab bar. */
  onBack?: () => void;
  /** Icon buttons at the end of the title's line. */
  actions?: ReactNode;
  /** `light` lays a white sheet under the black heading, as forms need. */
  tone?: 'light' | 'dark';
  /** Stays in view under the content, for the screen's main button. */
  footer?: ReactNode;
  /** False where the content is its own list or web view, which then gets no padding. */
  scrolls?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  onBack,
  actions,
  tone = 'light',
  footer,
  scrolls = true,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const tabClearance = useTabBarClearance();
  const clearance = onBack ? insets.bottom + space.lg : tabClearance;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.ground}>
      <View style={[styles.column, { paddingTop: insets.top }]}>
        <ToneContext value="dark">
          <TextGrowthContext value={textGrowth.bar}>
            {(title !== undefined || onBack) && (
              <View style={[styles.heading, onBack && styles.pushedHeading]}>
                {onBack && <IconButton icon="arrow-back-outline" label="Back" onPress={onBack} />}
                <View style={styles.titles}>
                  {title ? (
                    <Text variant={onBack ? 'heading' : 'title'} role="heading" numberOfLines={2}>
                      {title}
                    </Text>
                  ) : null}
                  {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
                </View>
                {actions}
              </View>
            )}
          </TextGrowthContext>
        </ToneContext>
        <ToneContext value={tone}>
          <View style={[styles.body, tone === 'light' && styles.sheet]}>
            {scrolls ? (
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, !footer && { paddingBottom: clearance }]}>
                {children}
              </ScrollView>
            ) : (
              <View style={styles.body}>{children}</View>
            )}
            {footer ? (
              <View
                style={[
                  styles.footer,
                  tone === 'light' && styles.ruled,
                  { paddingBottom: clearance },
                ]}>
                {footer}
              </View>
            ) : null}
          </View>
        </ToneContext>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colors.black },
  column: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xl,
    paddingTop: space.lg,
    paddingBottom: space.md,
  },
  pushedHeading: {
    paddingLeft: space.sm,
    paddingRight: space.md,
    paddingTop: space.md,
    paddingBottom: space.md,
  },
  titles: { flex: 1, minHeight: size.touch, justifyContent: 'center' },
  body: { flex: 1 },
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.white,
  },
  content: { flexGrow: 1, gap: space.xl, padding: space.xl },
  footer: { gap: space.sm, paddingHorizontal: space.xl, paddingTop: space.md },
  ruled: { borderTopWidth: 1, borderTopColor: colors.line },
});

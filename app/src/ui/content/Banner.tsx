import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextLink } from '../controls/TextLink';
import { Icon, type IconComponent } from '../primitives/Icon';
import type { Action } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { useAnnouncement } from '../primitives/useAnnouncement';
import { RADIUS, SPACING } from '../theme/metrics';
import { TONE_COLORS, type Tone } from '../theme/tones';
import { useTheme } from '../theme/useTheme';

const DEFAULT_ICONS: Partial<Record<Tone, IconComponent>> = { error: CircleAlert, success: CircleCheck };

interface BannerProps {
  tone: Tone;
  message: string;
  /** A bold sentence before `message`. */
  lead?: string;
  /** A substring of `message` to show in bold, when there is no `lead`. */
  boldPart?: string;
  icon?: IconComponent;
  action?: Action;
}

export function Banner({ tone, message, lead, boldPart, icon, action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const text = lead ? `${lead} ${message}` : message;
  useAnnouncement(text);

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon icon={icon ?? DEFAULT_ICONS[tone] ?? Info} color={foreground} />
      <View style={styles.content}>
        <Text
          role={tone === 'error' ? 'alert' : undefined}
          variant="secondary"
          color={foreground}
          boldPart={lead ?? boldPart}
        >
          {text}
        </Text>
        {action && <TextLink {...action} color={foreground} isUnderlined />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.field,
  },
  content: { flex: 1, justifyContent: 'center' },
});

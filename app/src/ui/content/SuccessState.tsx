import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import type { IconComponent } from '../primitives/Icon';
import { useAnnouncement } from '../primitives/useAnnouncement';
import { ANIMATION_DURATION_MS, RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { IconTile } from './IconTile';
import { StateLayout, type StateContent } from './StateLayout';

interface SuccessStateProps extends StateContent {
  icon?: IconComponent;
}

/** Says what was done in `title`, and what happens next in `message`. */
export function SuccessState({ icon = Check, ...content }: SuccessStateProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(content.title);

  const picture = (
    <View style={[styles.halo, { backgroundColor: colors.primaryContainer }]}>
      <Animated.View entering={ZoomIn.duration(ANIMATION_DURATION_MS)}>
        <IconTile icon={icon} size={72} isRound isSolid />
      </Animated.View>
    </View>
  );

  return <StateLayout picture={picture} {...content} />;
}

const styles = StyleSheet.create({
  halo: { width: 116, height: 116, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});

import type { ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';

import { colors, spacing } from '~/theme';

const ANIMATION_DURATION_MS = 220;

interface AppModalProps {
  readonly isVisible: boolean;
  readonly position: 'center' | 'bottom';
  /** Called for a tap outside, Android's back button and VoiceOver's escape gesture. */
  readonly onClose: () => void;
  readonly children: ReactNode;
}

export function AppModal({ isVisible, position, onClose, children }: AppModalProps): ReactNode {
  const isSliding = !useReducedMotion() && position === 'bottom';
  // The library measures the window once, which leaves a gap in the scrim after a resize.
  const { width, height } = useWindowDimensions();
  return (
    <Modal
      isVisible={isVisible}
      animationIn={isSliding ? 'slideInUp' : 'fadeIn'}
      animationOut={isSliding ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={ANIMATION_DURATION_MS}
      animationOutTiming={ANIMATION_DURATION_MS}
      backdropOpacity={1}
      // Any other value makes the backdrop flash as the modal closes.
      backdropTransitionOutTiming={1}
      customBackdrop={
        <Pressable aria-hidden focusable={false} onPress={onClose} style={styles.scrim} />
      }
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      onBackButtonPress={onClose}
      onAccessibilityEscape={onClose}
      style={styles[position]}>
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  center: { marginHorizontal: spacing.edge, marginVertical: 2 * spacing.xxl },
  bottom: { margin: 0, justifyContent: 'flex-end' },
});

import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { HudPanel } from './HudPanel';
import { ReadDetails } from '../read/ReadDetails';
import { ReadSummary } from '../read/ReadSummary';

import { Divider } from '~/atoms/Divider';
import { Touchable } from '~/atoms/Touchable';
import type { ReadResult } from '~/core/putt/types';
import { colors, spacing } from '~/theme';

const DRAG_START_DISTANCE = 8;
const DRAG_COMMIT_DISTANCE = 24;

interface ResultCardProps {
  readonly result: ReadResult;
  readonly isExpanded: boolean;
  readonly onExpandedChange: (isExpanded: boolean) => void;
  readonly footer: ReactNode;
}

/** The read's main values. Dragging the card up, or pressing its handle, reveals the details. */
export function ResultCard({
  result,
  isExpanded,
  onExpandedChange,
  footer,
}: ResultCardProps): ReactNode {
  const { t } = useTranslation();
  const [detailsHeight, setDetailsHeight] = useState(0);
  const restingHeight = isExpanded ? detailsHeight : 0;
  const revealedHeight = useSharedValue(0);
  const revealStyle = useAnimatedStyle(() => ({ height: revealedHeight.get() }));

  useEffect(() => revealedHeight.set(withTiming(restingHeight)), [restingHeight, revealedHeight]);

  function createDragGesture(): PanGesture {
    const direction = isExpanded ? 1 : -1;
    return Gesture.Pan()
      .activeOffsetY(direction * DRAG_START_DISTANCE)
      .onUpdate(({ translationY }) => {
        revealedHeight.set(clamp(restingHeight - translationY, 0, detailsHeight));
      })
      .onEnd(({ translationY }) => {
        if (direction * translationY > DRAG_COMMIT_DISTANCE) {
          scheduleOnRN(onExpandedChange, !isExpanded);
        } else {
          revealedHeight.set(withTiming(restingHeight));
        }
      });
  }

  return (
    <HudPanel footer={footer} style={styles.card}>
      <View>
        <GestureDetector gesture={createDragGesture()}>
          <View collapsable={false} style={styles.summary}>
            <ReadSummary result={result} />
            <Touchable
              aria-label={t(isExpanded ? 'result.hideDetails' : 'result.showDetails')}
              aria-expanded={isExpanded}
              onPress={() => onExpandedChange(!isExpanded)}
              style={styles.handle}>
              <View style={styles.grip} />
            </Touchable>
          </View>
        </GestureDetector>
        <Animated.View aria-hidden={!isExpanded} style={[styles.reveal, revealStyle]}>
          <View
            onLayout={({ nativeEvent }) => setDetailsHeight(nativeEvent.layout.height)}
            style={styles.details}>
            <Divider />
            <ReadDetails result={result} />
          </View>
        </Animated.View>
      </View>
    </HudPanel>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0 },
  summary: { paddingTop: spacing.lg, paddingHorizontal: spacing.xs },
  handle: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: 120,
    alignItems: 'center',
    justifyContent: 'flex-start',
  },
  grip: {
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: 2,
    backgroundColor: colors.secondary,
  },
  reveal: { overflow: 'hidden' },
  details: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});

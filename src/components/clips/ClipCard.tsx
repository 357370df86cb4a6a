import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClipActions } from './ClipActions';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { Icon } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import type { Clip } from '~/core/session/types';
import { useFormat } from '~/hooks/useFormat';
import { useHasLargeText } from '~/hooks/useHasLargeText';
import { colors, radii, spacing } from '~/theme';

/** Shows the clip's first frame, and grows into a player when that is pressed. */
export function ClipCard({ clip }: { readonly clip: Clip }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const hasLargeText = useHasLargeText();
  const [hasStarted, setHasStarted] = useState(false);
  const player = useVideoPlayer(clip.fileUri, (newPlayer) => {
    // Clips are silent, so they must not interrupt the golfer's music.
    newPlayer.audioMixingMode = 'mixWithOthers';
  });
  const isUnplayable =
    useEvent(player, 'statusChange', { status: player.status }).status === 'error';
  const isExpanded = hasStarted && !isUnplayable;
  const isStacked = isExpanded || hasLargeText;

  function playClip(): void {
    setHasStarted(true);
    player.play();
  }

  return (
    <Card style={[styles.card, !isStacked && styles.row]}>
      <View style={[styles.frame, isExpanded ? styles.player : styles.poster]}>
        <VideoView
          player={player}
          nativeControls={isExpanded}
          contentFit={isExpanded ? 'contain' : 'cover'}
          // Android's default SurfaceView ignores rounded corners and screen transitions.
          surfaceType="textureView"
          style={styles.video}
        />
        {!isExpanded && (
          <Touchable
            aria-label={t('clip.play')}
            disabled={isUnplayable}
            onPress={playClip}
            style={[StyleSheet.absoluteFill, styles.centered]}>
            <View style={[styles.playBadge, styles.centered]}>
              <Icon name={isUnplayable ? 'video-off-outline' : 'play'} size={26} />
            </View>
          </Touchable>
        )}
      </View>
      <View style={[styles.details, !isStacked && styles.detailsInRow]}>
        <View>
          <AppText variant="label">
            {t('clip.duration', { count: Math.max(1, Math.round(clip.durationS)) })}
          </AppText>
          <AppText variant="caption" color={isUnplayable ? 'warning' : 'muted'}>
            {isUnplayable ? t('clip.unplayable') : format.time(new Date(clip.createdAt))}
          </AppText>
        </View>
        <ClipActions clip={clip} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row' },
  frame: { borderRadius: radii.control, overflow: 'hidden', backgroundColor: colors.turfShade },
  poster: { width: 100, height: 156 },
  player: { aspectRatio: 3 / 4, backgroundColor: colors.sunken },
  video: { width: '100%', height: '100%' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  playBadge: { width: 44, height: 44, borderRadius: 22, backgroundColor: colors.hud },
  details: { gap: spacing.md },
  detailsInRow: { flex: 1 },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Icon } from '~/atoms/Icon';
import type { ReadValues } from '~/core/putt/types';
import { useFormat } from '~/hooks/useFormat';
import { spacing } from '~/theme';

function selectBySign<Key>(
  value: number,
  [negative, zero, positive]: readonly [Key, Key, Key]
): Key {
  if (value === 0) {
    return zero;
  }
  return value < 0 ? negative : positive;
}

/** The entered read as a golfer would say it, which makes a wrong direction easy to notice. */
export function GuessSummary({ guess }: { readonly guess: ReadValues }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const rise = selectBySign(guess.frontBackSlopePct, ['downhill', 'level', 'uphill'] as const);
  const curve = selectBySign(guess.sideSlopePct, [
    'rightToLeft',
    'straight',
    'leftToRight',
  ] as const);
  const aim = selectBySign(guess.aimOffsetCm, ['aimLeft', 'aimStraight', 'aimRight'] as const);

  return (
    <View accessible style={styles.summary}>
      <Icon name="format-quote-open" size={26} color="accent" />
      <View style={styles.text}>
        <AppText variant="caption" color="muted">
          {t(`myRead.summary.${rise}.${curve}`, {
            distance: format.quantity(guess.distanceM, 'distance'),
          })}
        </AppText>
        <AppText variant="caption" color="muted">
          {t(`myRead.summary.${aim}`, { offset: format.quantity(guess.aimOffsetCm, 'offset') })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.xs },
  text: { flex: 1 },
});

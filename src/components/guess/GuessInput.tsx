import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { SegmentedControl } from '../SegmentedControl';
import { Stepper } from '../Stepper';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { GUESS_RANGES, type GuessEdit, type GuessField } from '~/core/guess/guessDraft';
import { DIMENSION_FIELDS, type ScoreDimension } from '~/core/practice/scoreAttempt';
import { useFormat } from '~/hooks/useFormat';
import { useTypography } from '~/hooks/useTypography';
import { colors, MIN_TOUCH_SIZE, spacing } from '~/theme';

/** The words for the negative and the positive sign. */
const DIRECTIONS = {
  distance: null,
  effective: null,
  frontBack: ['down', 'up'],
  side: ['left', 'right'],
  aim: ['left', 'right'],
} as const;

const MAX_TEXT_LENGTH = 16;

interface GuessInputProps {
  readonly dimension: ScoreDimension;
  readonly field: GuessField;
  readonly onEdit: (edit: GuessEdit) => void;
  readonly inputRef: Ref<TextInput>;
}

/** One value of the golfer's read: a direction where it has one, and a magnitude to step or type. */
export function GuessInput({ dimension, field, onEdit, inputRef }: GuessInputProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const typography = useTypography();
  const { quantity } = DIMENSION_FIELDS[dimension];
  const { min, max } = GUESS_RANGES[quantity];
  const directions = DIRECTIONS[dimension];
  const label = t(`myRead.fields.${dimension}`);
  const { error } = field;

  return (
    <Card style={[styles.card, error !== null && styles.invalid]}>
      {directions && <AppText variant="label">{label}</AppText>}
      <View style={styles.row}>
        {directions ? (
          <SegmentedControl
            label={label}
            options={
              [
                { value: -1, label: t(`myRead.directions.${directions[0]}`) },
                { value: 1, label: t(`myRead.directions.${directions[1]}`) },
              ] as const
            }
            value={field.sign}
            onChange={(sign) => onEdit({ type: 'setSign', sign })}
            style={styles.directions}
          />
        ) : (
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
        )}
        <Stepper label={label} onStep={(direction) => onEdit({ type: 'step', direction })}>
          <View style={styles.value}>
            <TextInput
              ref={inputRef}
              aria-label={label}
              accessibilityHint={format.unit(quantity)}
              value={field.text ?? format.quantityNumber(field.magnitude, quantity)}
              onChangeText={(text) => onEdit({ type: 'setText', text })}
              onBlur={() => onEdit({ type: 'commitText' })}
              inputMode="decimal"
              returnKeyType="done"
              keyboardAppearance="dark"
              selectTextOnFocus
              selectionColor={colors.secondary}
              maxLength={MAX_TEXT_LENGTH}
              maxFontSizeMultiplier={1.3}
              style={[styles.input, typography.semibold]}
            />
            <AppText
              aria-hidden
              variant="caption"
              color="muted"
              maxFontSizeMultiplier={1.3}
              style={styles.unit}>
              {format.unit(quantity)}
            </AppText>
          </View>
        </Stepper>
      </View>
      {error !== null && (
        <AppText role="alert" variant="caption" color="danger">
          {t(`myRead.errors.${error}`, {
            example: format.number(1.5),
            min: format.quantity(min, quantity),
            max: format.quantity(max, quantity),
          })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  invalid: { borderColor: colors.danger },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  label: { flexGrow: 1, flexBasis: 110 },
  directions: { flexGrow: 1, flexShrink: 1 },
  value: { flexDirection: 'row', alignItems: 'center' },
  input: {
    width: 50,
    outlineStyle: 'solid',
    outlineWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    color: colors.text,
    fontSize: 20,
    textAlign: 'right',
  },
  unit: { minWidth: 28, paddingLeft: spacing.xs, paddingTop: spacing.xs },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '~/atoms/IconButton';
import { useServices } from '~/contexts/ServicesContext';
import { useRepeatWhileHeld } from '~/hooks/useRepeatWhileHeld';

interface StepperProps {
  /** Names the value in the buttons' accessibility labels. */
  readonly label: string;
  readonly onStep: (direction: 1 | -1) => void;
  readonly canDecrement?: boolean;
  readonly canIncrement?: boolean;
  /** The value, shown between the buttons. */
  readonly children: ReactNode;
}

export function Stepper({
  label,
  onStep,
  canDecrement = true,
  canIncrement = true,
  children,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.stepper}>
      <StepButton
        icon="minus"
        label={t('common.decrease', { name: label })}
        isEnabled={canDecrement}
        onStep={() => onStep(-1)}
      />
      <View style={styles.value}>{children}</View>
      <StepButton
        icon="plus"
        label={t('common.increase', { name: label })}
        isEnabled={canIncrement}
        onStep={() => onStep(1)}
      />
    </View>
  );
}

interface StepButtonProps {
  readonly icon: 'minus' | 'plus';
  readonly label: string;
  readonly isEnabled: boolean;
  readonly onStep: () => void;
}

function StepButton({ icon, label, isEnabled, onStep }: StepButtonProps): ReactNode {
  const { haptics } = useServices();
  function applyStep(): void {
    haptics.play('selection');
    onStep();
  }
  const holdProps = useRepeatWhileHeld(applyStep, isEnabled);

  return (
    <IconButton
      icon={icon}
      label={label}
      variant="raised"
      color="primary"
      isDisabled={!isEnabled}
      onPress={applyStep}
      {...holdProps}
    />
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { flexGrow: 1, minWidth: 64, alignItems: 'center' },
});

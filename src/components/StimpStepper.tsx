import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Stepper } from './Stepper';

import { AppText } from '~/atoms/AppText';
import { STIMP_RANGE } from '~/core/settings/settings';
import { clamp } from '~/core/statistics';
import { useFormat } from '~/hooks/useFormat';

interface StimpStepperProps {
  readonly value: number;
  readonly onChange: (stimp: number) => void;
}

export function StimpStepper({ value, onChange }: StimpStepperProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { min, max, step } = STIMP_RANGE;

  return (
    <Stepper
      label={t('settings.greenSpeed')}
      canDecrement={value > min}
      canIncrement={value < max}
      onStep={(direction) => onChange(clamp(value + direction * step, min, max))}>
      <AppText variant="figure" aria-label={format.stimp(value)} aria-live="polite">
        {format.number(value)}
      </AppText>
    </Stepper>
  );
}

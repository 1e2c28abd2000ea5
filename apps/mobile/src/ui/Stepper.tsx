import { IconButton } from './Button';
import { ChevronLeftIcon, ChevronRightIcon } from './icons';
import { Inline } from './Stack';
import { Text } from './Text';

interface Step {
  label: string;
  possible: boolean;
}

/** Moves one month or year at a time. */
export function Stepper(props: { title: string; back: Step; forward: Step; onStep: (by: number) => void }) {
  const { title, back, forward, onStep } = props;
  return (
    <Inline spread>
      <IconButton icon={ChevronLeftIcon} label={back.label} disabled={!back.possible} onPress={() => onStep(-1)} />
      <Text variant="strong" aria-live="polite">
        {title}
      </Text>
      <IconButton
        icon={ChevronRightIcon}
        label={forward.label}
        disabled={!forward.possible}
        onPress={() => onStep(1)}
      />
    </Inline>
  );
}

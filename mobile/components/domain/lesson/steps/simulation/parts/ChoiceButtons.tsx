import { Button, type ButtonProps } from '@/components/ui/Button';
import { View } from '@/components/ui/View';

export function ToggleButton({ isChecked, ...props }: ButtonProps & { isChecked: boolean }) {
  return (
    <Button
      role="switch"
      {...props}
      aria-checked={isChecked}
      variant={isChecked ? 'accent' : 'outline'}
      className="grow"
    />
  );
}

interface ChoiceButtonsProps<Choice> {
  /** Each button's test ID is this prefix with its choice. */
  testID: string;
  label: string;
  choices: readonly Choice[];
  selectedChoice: Choice | undefined;
  getLabel(choice: Choice): string;
  onSelect(choice: Choice): void;
}

export function ChoiceButtons<Choice extends string | number>({
  testID,
  label,
  choices,
  selectedChoice,
  getLabel,
  onSelect,
}: ChoiceButtonsProps<Choice>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {choices.map((choice) => (
        <ToggleButton
          key={choice}
          testID={`${testID}-${choice}`}
          role="radio"
          label={getLabel(choice)}
          isChecked={choice === selectedChoice}
          onPress={() => onSelect(choice)}
        />
      ))}
    </View>
  );
}

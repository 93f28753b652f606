import type { ReactElement } from 'react';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoiceFieldProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceField<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <fieldset>
      <legend>{label}</legend>
      <div className="choices">
        {choices.map(choice => (
          <button
            key={choice.label}
            aria-pressed={choice.value === value}
            onClick={() => onChange(choice.value)}
          >
            {choice.label}
          </button>
        ))}
      </div>
    </fieldset>
  );
}

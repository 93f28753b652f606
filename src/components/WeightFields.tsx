import type { WeightInput } from '@sorrel/domain';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { AppText } from './AppText';
import { Column } from './Column';
import { FieldError } from './FieldError';
import { InputBox } from './InputBox';
import { Row } from './Row';
import { TextField } from './TextField';

interface WeightFieldsProps {
  /** Receives the first input. */
  ref?: Ref<TextInput>;
  label: string;
  value: WeightInput;
  onChange: (value: WeightInput) => void;
  errorMessage?: string;
  autoFocus?: boolean;
}

/** One field for kilograms, or two for stones and pounds. */
export function WeightFields({
  ref,
  label,
  value,
  onChange,
  errorMessage,
  autoFocus,
}: WeightFieldsProps): ReactNode {
  if (value.unit === 'kg') {
    return (
      <TextField
        ref={ref}
        label={label}
        suffix="kg"
        inputMode="decimal"
        autoFocus={autoFocus}
        selectTextOnFocus
        value={value.kgText}
        onChangeText={kgText => onChange({ ...value, kgText })}
        errorMessage={errorMessage}
      />
    );
  }
  const isInvalid = errorMessage !== undefined;
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      <Row>
        <InputBox
          ref={ref}
          aria-label="Stones"
          suffix="st"
          inputMode="numeric"
          autoFocus={autoFocus}
          selectTextOnFocus
          isInvalid={isInvalid}
          value={value.stonesText}
          onChangeText={stonesText => onChange({ ...value, stonesText })}
          boxStyle={styles.box}
        />
        <InputBox
          aria-label="Pounds"
          suffix="lb"
          inputMode="decimal"
          selectTextOnFocus
          isInvalid={isInvalid}
          value={value.poundsText}
          onChangeText={poundsText => onChange({ ...value, poundsText })}
          boxStyle={styles.box}
        />
      </Row>
      {isInvalid && <FieldError message={errorMessage} />}
    </Column>
  );
}

const styles = StyleSheet.create({ box: { flex: 1 } });

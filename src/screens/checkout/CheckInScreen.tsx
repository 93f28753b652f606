import {
  CHECK_IN_QUESTION_KEYS,
  CHECK_IN_QUESTIONS,
  formatCount,
} from '@sorrel/domain';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CheckInQuestionCard } from '../../components/checkout/CheckInQuestionCard';
import { CheckoutStepLayout } from '../../components/checkout/CheckoutStepLayout';
import { Row } from '../../components/Row';
import { TextColumn } from '../../components/TextColumn';
import { TextField } from '../../components/TextField';
import { TextLink } from '../../components/TextLink';
import { WeightFields } from '../../components/WeightFields';
import { useCheckInForm } from '../../hooks/checkout/useCheckInForm';
import { useFieldScroll } from '../../hooks/checkout/useFieldScroll';
import type { RootScreenProps } from '../../navigation/routes';

export function CheckInScreen({
  navigation,
  route,
}: RootScreenProps<'CheckIn'>): ReactNode {
  const { checkout, isEditing = false, focusedField } = route.params;
  const {
    checkIn,
    weightInput,
    isResumed,
    invalidFields,
    updateCheckIn,
    updateWeight,
    confirmCheckIn,
  } = useCheckInForm();
  const { scrollViewRef, recordLayout, scrollToField } =
    useFieldScroll(focusedField);
  const [areErrorsShown, setAreErrorsShown] = useState(isEditing);
  const [firstInvalidField] = invalidFields;
  const continueLabel = isResumed ? 'Confirm and continue' : 'Continue';

  function findError(fieldPath: string): string | undefined {
    return areErrorsShown
      ? invalidFields.find(({ field }) => field === fieldPath)?.message
      : undefined;
  }

  function leaveStep(): void {
    confirmCheckIn();
    if (isEditing) {
      navigation.goBack();
    } else {
      navigation.navigate('CheckoutAddress', { checkout });
    }
  }

  function submitStep(): void {
    Keyboard.dismiss();
    if (firstInvalidField === undefined) {
      leaveStep();
    } else {
      setAreErrorsShown(true);
      scrollToField(firstInvalidField.field);
    }
  }

  return (
    <CheckoutStepLayout
      kind="treatment"
      step="checkIn"
      title="Health check-in"
      introduction="A pharmacist reads your answers before approving your order."
      scrollViewRef={scrollViewRef}
      footer={
        <>
          {areErrorsShown && firstInvalidField && (
            <Row canWrap>
              <TextColumn minWidth={80}>
                <AppText variant="caption" color="textMuted">
                  {formatCount(invalidFields.length, 'answer')} to go
                </AppText>
              </TextColumn>
              <TextLink
                variant="caption"
                label="Skip for now"
                onPress={leaveStep}
              />
            </Row>
          )}
          <Button
            label={isEditing ? 'Done' : continueLabel}
            onPress={submitStep}
          />
        </>
      }
    >
      {isResumed && (
        <Banner
          tone="warning"
          icon="history"
          title="Are these answers still right?"
          message="You gave them when you started this order. Update anything that's changed."
        />
      )}
      <View onLayout={event => recordLayout('weightKg', event)}>
        <Card>
          <WeightFields
            label="Your current weight"
            value={weightInput}
            onChange={updateWeight}
            autoFocus={focusedField === 'weightKg'}
            errorMessage={findError('weightKg')}
          />
        </Card>
      </View>
      {CHECK_IN_QUESTION_KEYS.map(key => (
        <View key={key} onLayout={event => recordLayout(key, event)}>
          <CheckInQuestionCard
            question={CHECK_IN_QUESTIONS[key]}
            answer={checkIn[key]}
            onChange={answer => updateCheckIn({ [key]: answer })}
            answerError={findError(`${key}.isYes`)}
            detailsError={findError(`${key}.details`)}
            shouldFocusDetails={focusedField === `${key}.details`}
          />
        </View>
      ))}
      <View onLayout={event => recordLayout('note', event)}>
        <Card>
          <TextField
            multiline
            label="Anything else for the pharmacist? (optional)"
            value={checkIn.note ?? ''}
            onChangeText={note => updateCheckIn({ note })}
            errorMessage={findError('note')}
          />
        </Card>
      </View>
    </CheckoutStepLayout>
  );
}

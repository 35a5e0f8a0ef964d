import {limits} from '../../../catalog/Limits';
import {Field} from '../../../controls/Field';
import {Toggle} from '../../../controls/Toggle';
import {readText} from '../../../record/TypedInput';
import {words} from '../../../wording';

export const readLabel = (text) => readText(text, limits.labelLength);

/** A case's label and Training flag. `values` is `{label (as typed), training}`. */
export function CaseFields({values, onChange, onSubmit, testIDPrefix}) {
  return (
    <>
      <Field
        testID={`${testIDPrefix}-label`}
        label={words.cases.label}
        hint={words.cases.labelHint}
        value={values.label}
        problem={readLabel(values.label).problem}
        onChangeText={(label) => onChange({...values, label})}
        onSubmitEditing={onSubmit}
      />
      <Toggle
        testID={`${testIDPrefix}-training`}
        label={words.common.training}
        hint={words.cases.trainingHint}
        value={values.training}
        onChange={(training) => onChange({...values, training})}
      />
    </>
  );
}

import {useState} from 'react';
import {unstable_createElement as createElement} from 'react-native-web';

const base = {boxSizing: 'border-box', borderStyle: 'solid', borderWidth: 0};

/** The browser's date field. `value` and the argument of `onChange` are "YYYY-MM-DD". */
export function DatePicker({value, onChange, label, testID, style}) {
  // A half-typed date is empty or has a year like 0020. It is not reported, and leaving the field discards it.
  const [draft, setDraft] = useState(null);
  return createElement('input', {
    type: 'date',
    'aria-label': label,
    max: '9999-12-31',
    onBlur: () => setDraft(null),
    onChange: ({target}) => {
      const isWhole = /^[1-9]/.test(target.value);
      setDraft(isWhole ? null : target.value);
      if (isWhole) {
        onChange(target.value);
      }
    },
    required: true,
    style: [base, style],
    testID,
    value: draft ?? value,
  });
}

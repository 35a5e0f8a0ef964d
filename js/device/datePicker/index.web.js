import {useState} from 'react';
import {unstable_createElement as createElement} from 'react-native-web';

const base = {boxSizing: 'border-box', borderStyle: 'solid', borderWidth: 0};

/** The browser's date field. `value` and the argument of `onChange` are "YYYY-MM-DD". */
export function DatePicker({value, onChange, label, testID, style}) {
  // A half-typed date reads as empty. It is not reported, and the last whole date returns on leaving the field.
  const [unfinished, setUnfinished] = useState(false);
  return createElement('input', {
    type: 'date',
    'aria-label': label,
    max: '9999-12-31',
    onBlur: () => setUnfinished(false),
    onChange: ({target}) => {
      setUnfinished(!target.value);
      if (target.value) {
        onChange(target.value);
      }
    },
    required: true,
    style: [base, style],
    testID,
    value: unfinished ? '' : value,
  });
}

import {Keyboard} from 'react-native';
import {create} from 'zustand';

/** The question that the dialog shows, or null. */
export const useQuestion = create(() => null);

/**
 * Shows `{title, body?, confirm, other?, cancel?, danger?}` in the dialog. Resolves with whether it was confirmed, or
 * with 'other' for that answer.
 */
export function ask(question) {
  useQuestion.getState()?.answer(false);
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const answer = (confirmed) => {
      useQuestion.setState(null, true);
      resolve(confirmed);
    };
    useQuestion.setState({...question, answer}, true);
  });
}

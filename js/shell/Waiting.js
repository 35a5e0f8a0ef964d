import {useEffect, useState} from 'react';
import {SECOND} from '../catalog/Limits';
import {Message} from '../controls/Message';
import {Pill} from '../controls/Pill';
import {takeOver} from '../device/tabs';
import {stopWaiting} from '../state/Launch';
import {words} from '../wording';

/** Blank while the records open. If storage does not answer, an arrest can still be recorded. */
export function Opening() {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setSlow(true), 3 * SECOND);
    return () => clearTimeout(timeout);
  }, []);
  return (
    slow && (
      <Message title={words.shell.name} body={words.storage.slow}>
        <Pill testID="stop-waiting" kind="filled" size={20} text={words.storage.goOn} onTap={stopWaiting} />
      </Message>
    )
  );
}

export const OpenElsewhere = () => (
  <Message testID="other-tab" title={words.shell.otherTabTitle} body={words.shell.otherTab}>
    <Pill testID="take-over" kind="filled" size={20} text={words.shell.takeOver} onTap={takeOver} />
  </Message>
);

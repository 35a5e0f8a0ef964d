import {Callout} from '../../../controls/Callout';
import {countAfterEnd} from '../../../record/CaseEnds';
import {words} from '../../../wording';

/** Points out events that a Closed case counts although they fall after its end. The children are what to do. */
export function AfterEndNotice({details, entries, children}) {
  const count = countAfterEnd(details, entries);
  return (
    count > 0 && (
      <Callout
        testID="after-end"
        icon="clock-alert-outline"
        title={words.timeline.afterEnd(count)}
        body={words.timeline.afterEndBody}
      >
        {children}
      </Callout>
    )
  );
}

import {SECOND} from '../../../catalog/Limits';
import {useHasWaited} from '../../../controls/HasWaited';
import {Message} from '../../../controls/Message';
import {Pill} from '../../../controls/Pill';
import {colours} from '../../../theme/Colours';
import {words} from '../../../wording';
import {leave} from './Leaving';

/** Stands in for something whose code a browser is still fetching. */
export function Arriving({onBack}) {
  return (
    useHasWaited(SECOND / 2) && (
      <Message testID="arriving" body={words.shell.arriving} style={{backgroundColor: colours.page}}>
        {onBack && <Pill testID="go-back" kind="filled" size={20} text={words.common.back} onTap={onBack} />}
      </Message>
    )
  );
}

export const ArrivingScreen = ({navigation}) => <Arriving onBack={() => leave(navigation)} />;

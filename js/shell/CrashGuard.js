import {Component} from 'react';
import {Message} from '../controls/Message';
import {Pill} from '../controls/Pill';
import {useRecords} from '../state/Records';
import {colours} from '../theme/Colours';
import {words} from '../wording';

function WayBack({navigation}) {
  const recording = useRecords((data) => data.activeId !== null);
  // A route without a key is built anew, so this also recovers the screen that crashed.
  const restartAt = (name) => () => navigation.reset({index: 0, routes: [{name}]});
  return (
    <Message
      testID="crash"
      title={words.shell.crashTitle}
      body={words.shell.crash}
      style={{backgroundColor: colours.page}}
    >
      {recording && (
        <Pill testID="crash-live" kind="filled" size={20} text={words.shell.toLive} onTap={restartAt('Live')} />
      )}
      <Pill testID="crash-cases" text={words.shell.toCases} onTap={restartAt('Cases')} />
    </Message>
  );
}

/** Keeps a crash inside one screen, and offers a way straight back to recording. */
export class CrashGuard extends Component {
  state = {crashed: false};

  static getDerivedStateFromError() {
    return {crashed: true};
  }

  render() {
    return this.state.crashed ? <WayBack navigation={this.props.navigation} /> : this.props.children;
  }
}

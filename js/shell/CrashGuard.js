import {Component, useEffect} from 'react';
import {SECOND} from '../catalog/Limits';
import {Message} from '../controls/Message';
import {Pill} from '../controls/Pill';
import {tellClearOfTiles} from '../prompts/Toasts';
import {useIsRecording, useRecords} from '../state/Records';
import {colours} from '../theme/Colours';
import {words} from '../wording';

const RESTART_MS = 2 * SECOND;

/** Shows its children until they crash, then `Fallback`, which gets the other props, `restart` and `restarts`. */
class Boundary extends Component {
  state = {crashed: false, restarts: 0};

  static getDerivedStateFromError() {
    return {crashed: true};
  }

  restart = () => this.setState(({restarts}) => ({crashed: false, restarts: restarts + 1}));

  render() {
    const {Fallback, children, ...props} = this.props;
    return this.state.crashed ? (
      <Fallback {...props} restart={this.restart} restarts={this.state.restarts} />
    ) : (
      children
    );
  }
}

function WayBack({onLive, onCases}) {
  const recording = useIsRecording();
  const troubled = useRecords((data) => data.troubled);
  return (
    <Message
      testID="crash"
      title={words.shell.crashTitle}
      body={troubled ? words.shell.crashUnsaved : words.shell.crash}
      style={{backgroundColor: colours.page}}
    >
      {recording && <Pill testID="crash-live" kind="filled" size={20} text={words.shell.toLive} onTap={onLive} />}
      {onCases && <Pill testID="crash-cases" text={words.shell.toCases} onTap={onCases} />}
    </Message>
  );
}

function WayToScreens({navigation}) {
  // A route without a key is built anew, so this also recovers the screen that crashed.
  const restartAt = (name) => () => navigation.reset({index: 0, routes: [{name}]});
  return <WayBack onLive={restartAt('Live')} onCases={restartAt('Cases')} />;
}

function WayToStart({restart}) {
  const recording = useIsRecording();
  return <WayBack onLive={restart} onCases={recording ? null : restart} />;
}

function Restarting({restart, restarts, onCrash}) {
  useEffect(() => {
    onCrash?.();
    if (restarts === 0) {
      tellClearOfTiles(words.shell.partCrashed);
    }
    const timeout = setTimeout(restart, RESTART_MS);
    return () => clearTimeout(timeout);
  }, [restart, restarts, onCrash]);
  return null;
}

/** Keeps a crash inside one screen, and offers a way straight back to recording. It takes the screen's `navigation`. */
export const CrashGuard = (props) => <Boundary {...props} Fallback={WayToScreens} />;

/** As `CrashGuard`, around the whole app, which starts again at its first screen. */
export const AppGuard = (props) => <Boundary {...props} Fallback={WayToStart} />;

/** Around a part that is no screen. If that crashes, `onCrash` runs, the screen stays, and the part starts again. */
export const PartGuard = (props) => <Boundary {...props} Fallback={Restarting} />;

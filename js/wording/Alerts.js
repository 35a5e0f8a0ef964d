export const alerts = {
  title: 'Background alerts',
  offer: 'Get an alert when the timer ends while the app is in the background.',
  allow: 'Allow alerts',
  afterCase: 'This can be changed once no case is Active.',
  status: {
    allowed: 'Allowed.',
    whileRunning: 'Allowed. None comes if the browser stops the hidden page, as tablets and phones soon do.',
    stoppedWhenHidden:
      'Not available. An iPad or iPhone stops this page while it is out of view, so keep it in front to hear the timer.',
    inexact: 'Allowed, but they may come late until exact alarms are allowed too.',
    unasked: 'Not allowed yet.',
    denied: 'Not allowed. They are blocked in the settings of the device or browser.',
    unavailable: 'Not available in this browser or at this address.',
  },
};

export const sleepRisk = {
  untilTouched: 'Touch the screen to keep it on.',
  refused: 'The screen cannot be kept on, and may lock.',
};

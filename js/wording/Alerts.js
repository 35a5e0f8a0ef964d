export const alerts = {
  title: 'Background alerts',
  offer: 'Get an alert when the timer ends while the app is in the background.',
  allow: 'Allow alerts',
  afterCase: 'This can be changed once no case is Active.',
  status: {
    allowed: 'Allowed.',
    inexact: 'Allowed, but they may come late until exact alarms are allowed too.',
    unasked: 'Not allowed yet.',
    denied: 'Not allowed. They are blocked in the settings of the device or browser.',
    unavailable: 'Not available in this browser or at this address.',
  },
};

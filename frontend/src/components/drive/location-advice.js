const SETTINGS = {
  ios: {
    denied: 'Settings › Apps › Convoy › Location › Always',
    whileUsing: 'Settings › Apps › Convoy › Location › Always',
    approximate: 'Settings › Apps › Convoy › Location › Precise Location',
    servicesOff: 'Settings › Privacy & Security › Location Services',
  },
  android: {
    denied: 'Settings › Apps › Convoy › Permissions › Location › Allow all the time',
    whileUsing: 'Settings › Apps › Convoy › Permissions › Location › Allow all the time',
    approximate: 'Settings › Apps › Convoy › Permissions › Location › Use precise location',
    servicesOff: 'Settings › Location › Use location',
  },
  web: {
    denied: 'The icon left of the address › Site settings › Location › Allow',
    approximate: 'The icon left of the address › Site settings › Location › Precise',
    servicesOff: 'Open Convoy at an https:// address, and switch on location for your browser',
  },
};

const PROBLEMS = {
  denied: 'Convoy is not allowed to use your location.',
  whileUsing: 'Location is allowed only while Convoy is open, so it would stop when the screen locks.',
  approximate: 'Location is approximate, which is too rough for gaps and guidance.',
  servicesOff: 'Location is not available on this device.',
};

/** What is wrong with this location access and the exact setting that fixes it, or null. */
export const locationAdvice = (access, platform) =>
  access in PROBLEMS ? { problem: PROBLEMS[access], setting: SETTINGS[platform][access] } : null;

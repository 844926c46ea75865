// All that List view can start without. On the web this is one file, fetched after the start;
// on a phone, each part runs only once it is asked for.
export const parts = {
  Round: () => require('./RoundScreen').default,
  Library: () => require('./LibraryScreen').default,
  Templates: () => require('./TemplatesScreen').default,
  Editor: () => require('./EditorScreen').default,
  Location: () => require('./LocationScreen').default,
  Settings: () => require('./SettingsScreen').default,
  Paywall: () => require('./PaywallScreen').default,
};

/** What must stand beside any weather that is not live. */
export const SOURCE_WARNINGS = {
  sample: 'Sample weather, not a real forecast',
  replay: 'Replayed weather, not a live forecast',
};

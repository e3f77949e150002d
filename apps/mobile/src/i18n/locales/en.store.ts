export const store = { paywall: { title: 'Ultra' }, privacy: { title: 'Privacy' } };

/** Every screen but Home that an onboarded user can open. */
export const SCREENS = [
  { path: '/spots', testId: 'spots-screen' },
  { path: '/sky', testId: 'sky-screen' },
  { path: '/weather', testId: 'weather-screen' },
  { path: '/more', testId: 'more-screen' },
  { path: '/search', testId: 'search-screen' },
  { path: '/map', testId: 'map-screen' },
  { path: '/compare', testId: 'compare-screen' },
  { path: '/horizon', testId: 'horizon-screen' },
  { path: '/reminders', testId: 'reminders-screen' },
  { path: '/widget', testId: 'widget-screen' },
  { path: '/safety', testId: 'safety-screen' },
  { path: '/about', testId: 'about-screen' },
  { path: '/spot?lat=35.9&lon=-5.4&event=2027-08-02', testId: 'spot-screen' },
];

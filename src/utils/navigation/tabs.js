// All screens share one stack: the first tab's, with at most one other tab's on top of them. Back
// therefore closes a screen and then returns to the first tab, where an open calculator still waits.
export const TABS = ['calculators', 'saved', 'history', 'settings'];

const isOtherTab = ({ name }) => TABS.indexOf(name) > 0;
const isCalculator = ({ name }) => name === 'calculator';

/** A calculator belongs to the first tab, also if it was opened from Saved or History. */
export const activeTab = routes =>
  (!isCalculator(routes.at(-1)) && routes.find(isOtherTab)?.name) || TABS[0];

/** The stack after a tap on `tab`. A tap on the active tab goes to its first screen. */
function routesForTab(routes, tab) {
  if (tab === activeTab(routes)) {
    return routes.slice(0, routes.findIndex(({ name }) => name === tab) + 1);
  }
  const firstTab = [routes[0], ...routes.filter(isCalculator)];
  return tab === TABS[0] ? firstTab : [...firstTab, { name: tab }];
}

export function showTab(navigation, tab) {
  const routes = routesForTab(navigation.getState().routes, tab);
  navigation.reset({ index: routes.length - 1, routes });
}

// The browser's history gets an entry for each screen and dialog above Home. It gets it at the tap
// that opens them, since Back skips entries that a page adds by itself.
const layers = [];
let [travelling, timer] = [false];

const depth = () => history.state?.depth ?? 0;

function matchHistory() {
  if (travelling) {
    return;
  }
  while (depth() < layers.length) {
    history.pushState({ depth: depth() + 1 }, '');
  }
  if (depth() > layers.length) {
    travelling = true;
    history.go(layers.length - depth());
  }
}

// One layer often gives way to another, which then needs no journey.
function matchSoon() {
  clearTimeout(timer);
  timer = setTimeout(matchHistory);
}

addEventListener('popstate', () => {
  if (!travelling) {
    layers
      .slice(depth())
      .reverse()
      .forEach(({ close }) => close());
  }
  travelling = false;
  matchSoon();
});

/** The next `count` presses of Back each call `close`. Gives the function that ends this. */
export function catchBack(close, count) {
  const own = Array.from({ length: count }, () => ({ close }));
  layers.push(...own);
  matchSoon();
  return () => {
    layers.splice(layers.indexOf(own[0]), count);
    matchSoon();
  };
}

/** Runs in the page: counts map draws, changes to the document, and the components of each React render. */
function installDrawingProbe() {
  const counts = { mapDraws: 0, changes: 0, largestRender: 0, components: 0, positions: 0 };
  const wait = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

  const { drawElements } = WebGL2RenderingContext.prototype;
  WebGL2RenderingContext.prototype.drawElements = function (...args) {
    counts.mapDraws += 1;
    return drawElements.apply(this, args);
  };
  const everything = { subtree: true, childList: true, attributes: true, characterData: true };
  new MutationObserver((changes) => (counts.changes += changes.length)).observe(document, everything);

  window.WebSocket = class extends WebSocket {
    constructor(...args) {
      super(...args);
      this.addEventListener('message', ({ data }) => (counts.positions += /^42\["position"/.test(data)));
    }
  };

  const RENDERED = 1;
  const childrenOf = ({ child }) => {
    const children = [];
    for (let next = child; next; next = next.sibling) children.push(next);
    return children;
  };
  const sum = (fiber, count) => childrenOf(fiber).reduce((total, child) => total + count(child), 0);
  const all = (fiber) =>
    Number(typeof fiber.type === 'function' || Boolean(fiber.type?.render)) + sum(fiber, all);
  const rendered = (fiber) =>
    (fiber.flags & RENDERED) + (fiber.child === fiber.alternate?.child ? 0 : sum(fiber, rendered));
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot(_, { current }) {
      counts.largestRender = Math.max(counts.largestRender, rendered(current));
      counts.components = all(current);
    },
  };

  window.drawing = {
    setVisibility(value) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    async countOverPositions(positions) {
      Object.assign(counts, { mapDraws: 0, changes: 0, largestRender: 0, positions: 0 });
      while (counts.positions < positions) await wait(50);
      return { ...counts };
    },
    /** Lets tiles that were already asked for arrive. */
    settle: () => window.drawing.countOverPositions(2),
  };
}

/** For `beforeOpening`. The page then has `window.drawing`. */
export const watchDrawing = ({ context }) => context.addInitScript(installDrawingProbe);

/** Runs in the page. */
function layoutFaults(fewestLabels) {
  const find = (...ids) => ids.flatMap((id) => [...document.querySelectorAll(`[data-testid="${id}"]`)]);
  const name = (element) => `${element.dataset.testid} "${element.textContent}"`;
  const boxOf = (element) => element.getBoundingClientRect();
  const touches = (a, b) =>
    a.left < b.right - 1 && b.left < a.right - 1 && a.top < b.bottom - 1 && b.top < a.bottom - 1;

  const labels = find('car-label');
  const parts = [
    ...labels,
    ...find('guidance', 'destination-chip', 'banner-unsent-signal', 'sheet-head', 'talk-button'),
  ];
  const markers = find('car-marker');
  const faults = labels.length >= fewestLabels ? [] : [`${labels.length} labels, and ${fewestLabels} wanted`];
  for (const [i, part] of parts.entries()) {
    const box = boxOf(part);
    if (box.left < 0 || box.top < 0 || box.right > innerWidth + 1 || box.bottom > innerHeight + 1) {
      faults.push(`${name(part)} leaves the screen`);
    }
    for (const other of [...parts.slice(i + 1), ...markers]) {
      if (touches(box, boxOf(other))) faults.push(`${name(part)} overlaps ${name(other)}`);
    }
  }
  // Names may end in an ellipsis. Figures may not.
  for (const text of document.querySelectorAll('[dir="auto"]')) {
    const isCut = text.scrollWidth > text.clientWidth + 1;
    if (isCut && /^[~·]? ?\d/.test(text.textContent)) faults.push(`"${text.textContent}" is cut off`);
  }
  const [talk] = find('talk-button').map(boxOf);
  return Math.min(talk.width, talk.height) < 96 ? [...faults, 'the talk button is too small'] : faults;
}

const SETTLES_WITHIN_MS = 20_000;

/** What is wrong with Live Trip's layout, once the sheet and the camera have come to rest. */
export async function findLayoutFaults({ page }, fewestLabels) {
  const deadline = Date.now() + SETTLES_WITHIN_MS;
  const nextFrames = () =>
    page.evaluate(() => new Promise((resolve) => setTimeout(requestAnimationFrame, 150, resolve)));
  let cleanLooks = 0;
  let faults = [];
  while (cleanLooks < 3 && Date.now() < deadline) {
    await nextFrames();
    faults = await page.evaluate(layoutFaults, fewestLabels);
    cleanLooks = faults.length === 0 ? cleanLooks + 1 : 0;
  }
  return faults;
}

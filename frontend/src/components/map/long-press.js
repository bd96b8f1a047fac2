const HOLD_MS = 500;
const SLIP_PX = 10;

/** Calls `onHold([x, y])` when one finger or the mouse rests on a DOM element. Returns a function that stops watching. */
export function watchLongPress(element, onHold) {
  const watching = new AbortController();
  const on = (type, listener) => element.addEventListener(type, listener, { signal: watching.signal });
  let down = null;
  let timer;
  const cancel = () => clearTimeout(timer);

  on('pointerdown', (event) => {
    cancel();
    if (!event.isPrimary || event.button !== 0) return;
    down = event;
    const { left, top } = element.getBoundingClientRect();
    timer = setTimeout(() => onHold([event.clientX - left, event.clientY - top]), HOLD_MS);
  });
  on('pointermove', (event) => {
    if (down && Math.hypot(event.clientX - down.clientX, event.clientY - down.clientY) > SLIP_PX) cancel();
  });
  ['pointerup', 'pointercancel', 'pointerleave'].forEach((type) => on(type, cancel));
  on('contextmenu', (event) => event.preventDefault());

  return () => {
    cancel();
    watching.abort();
  };
}

const BAR_WIDTH = 24;

/** Gives an `onProgress` that draws a bar on a terminal, and writes a line each quarter to a log. */
export function showProgress(stream) {
  let shown = '';
  let openStage = null;

  function draw(stage, percent) {
    const filled = Math.round((percent / 100) * BAR_WIDTH);
    const bar = `[${'#'.repeat(filled).padEnd(BAR_WIDTH, '-')}] ${percent}%`;
    // Each drawing ends its line, so an error or a prompt never lands in the middle of one.
    const overwrite = openStage === stage ? '\x1b[1A\x1b[2K' : '';
    openStage = stage;
    return `${overwrite}${percent === null ? `${stage}…` : `${stage.padEnd(24)} ${bar}`}\n`;
  }

  return ({ stage, fraction }) => {
    const step = stream.isTTY ? 1 : 25;
    const percent = fraction === null ? null : Math.floor((fraction * 100) / step) * step;
    const line = percent === null ? `${stage}…` : `${stage}: ${percent}%`;
    if (line === shown) return;
    shown = line;
    stream.write(stream.isTTY ? draw(stage, percent) : `${line}\n`);
  };
}

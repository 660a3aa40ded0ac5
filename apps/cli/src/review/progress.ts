export interface Progress {
  step(): void;
  /** Clears the bar's line for other output; the next step draws it again. */
  hide(): void;
  stop(): void;
}

const SAVE_CURSOR = '\u001b7';
const NONE: Progress = {step() {}, hide() {}, stop() {}};

/** A bar on standard error, if that is a terminal and there are several files. */
export async function startProgress(files: number): Promise<Progress> {
  if (files < 2 || !process.stderr.isTTY) {
    return NONE;
  }
  const {SingleBar, Presets} = (await import('cli-progress')).default;
  const bar = new SingleBar(
    {
      format: '{bar} {value}/{total} files, {eta_formatted} left',
      barsize: 30,
      clearOnComplete: true,
      forceRedraw: true,
      // Cuts a long bar short, where the default would switch off the terminal's wrapping for the reviews too.
      linewrap: true,
    },
    Presets.shades_classic,
  );
  bar.start(files, 0);
  return {
    step: () => bar.increment(),
    hide() {
      process.stderr.clearLine(0);
      process.stderr.cursorTo(0);
    },
    stop() {
      // The bar goes back to the last saved place, which would otherwise be above the reviews.
      process.stderr.write(SAVE_CURSOR);
      bar.stop();
    },
  };
}

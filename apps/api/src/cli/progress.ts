/** Prints a line at each tenth of the work. */
export function showProgress(label: string, total: number) {
  const step = Math.ceil(total / 10);
  return (done: number) => {
    if (done % step === 0 || done === total) console.log(`${label}: ${done} of ${total}`);
  };
}

/** For work of unknown size: prints the first line that it is given, and then one every few seconds. */
export function showLatest() {
  let shownAt = -Infinity;
  return (line: string) => {
    if (performance.now() - shownAt < 3000) return;
    shownAt = performance.now();
    console.log(line);
  };
}

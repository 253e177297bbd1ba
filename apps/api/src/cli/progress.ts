/** Prints a line at each tenth of the work. */
export function showProgress(label: string, total: number) {
  const step = Math.ceil(total / 10);
  return (done: number) => {
    if (done % step === 0 || done === total) console.log(`${label}: ${done} of ${total}`);
  };
}

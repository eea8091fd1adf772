const TASKS = {
  echo: (input) => input,
  wait_for_signal: (signal) => Atomics.wait(signal, 0, 0),
  loop_forever() {
    for (;;);
  },
  exhaust_heap() {
    const arrays = [];
    for (;;) arrays.push(Array(1000).fill(0));
  },
};

/** A worker script whose tasks exceed the worker pool's limits. */
export default function runTask({ name, input }) {
  return { output: TASKS[name](input) };
}

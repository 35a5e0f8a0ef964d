/** Stands in for expo-print. `jobs` holds the options of each print, and each is answered by `answer()`. */
export function createPrinter() {
  const printer = {jobs: [], answer: async () => {}};
  printer.library = {
    printAsync(options) {
      printer.jobs.push(options);
      return printer.answer();
    },
  };
  return printer;
}

/** Stands in for expo-clipboard. `text` is what was last copied. */
export function createClipboard() {
  const clipboard = {text: null};
  clipboard.library = {
    async setStringAsync(text) {
      clipboard.text = text;
      return true;
    },
  };
  return clipboard;
}

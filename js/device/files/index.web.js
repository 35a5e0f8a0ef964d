// Browsers drop downloads that start in the same instant, and fetch a download's address some time after the click.
const DOWNLOAD_GAP_MS = 250;
const ADDRESS_LIFE_MS = 60000;

let abandonChooser;

const describe = (file) => ({
  name: file.name,
  size: file.size,
  read: async () => new Uint8Array(await file.arrayBuffer()),
  release: async () => {},
});

/** Opens the file chooser; call it within a tap. Resolves null on cancel, else `{name, size, read(), release()}`. */
export function pickFile() {
  // Older browsers report no cancel, which leaves the previous chooser waiting.
  abandonChooser?.();
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {type: 'file', hidden: true});
    const finish = (file) => {
      input.remove();
      resolve(file ? describe(file) : null);
    };
    abandonChooser = finish;
    input.addEventListener('change', () => finish(input.files[0]));
    input.addEventListener('cancel', () => finish());
    // Safari sends no change event to an input outside the document.
    document.body.append(input);
    input.click();
  });
}

/** Downloads each of `[{name, text}]`. Resolves true once the last has started. */
export async function deliverFiles(files) {
  for (const [index, {name, text}] of files.entries()) {
    if (index > 0) {
      await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_GAP_MS));
    }
    const href = URL.createObjectURL(new Blob([text], {type: 'application/json'}));
    Object.assign(document.createElement('a'), {href, download: name}).click();
    setTimeout(() => URL.revokeObjectURL(href), ADDRESS_LIFE_MS);
  }
  return true;
}

/** A browser keeps no copies, so there are none to remove. */
export async function clearOldFiles() {}

export {deliverFiles} from './Exports.web';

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

/** A browser keeps no copies, so there are none to remove. */
export async function clearOldFiles() {}

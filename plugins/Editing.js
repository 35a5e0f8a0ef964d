const {createHash} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const {withDangerousMod} = require('expo/config-plugins');

/**
 * Replaces the first match in a template's text. Throws if there is none, so that a new template
 * cannot skip an edit.
 */
function replaceOnce(text, pattern, replacement) {
  const edited = text.replace(pattern, replacement);
  if (edited === text) {
    throw new Error(`The native template has no ${pattern}. Update the plugin that edits it.`);
  }
  return edited;
}

/**
 * Changes whole files of a native project. `describe({projectName, read})` returns their contents by path from the
 * project's folder; null removes a file.
 */
const withFiles = (config, platform, describe) =>
  withDangerousMod(config, [
    platform,
    (mod) => {
      const {platformProjectRoot, projectName} = mod.modRequest;
      const read = (name) => fs.readFileSync(path.join(platformProjectRoot, name), 'utf8');
      for (const [name, content] of Object.entries(describe({projectName, read}))) {
        const file = path.join(platformProjectRoot, name);
        if (content === null) {
          fs.rmSync(file);
        } else {
          fs.mkdirSync(path.dirname(file), {recursive: true});
          fs.writeFileSync(file, content);
        }
      }
      return mod;
    },
  ]);

/** Changes the text of a source file through one of Expo's mods, such as `withMainActivity`. */
const withText = (config, withMod, edit) =>
  withMod(config, (mod) => {
    mod.modResults.contents = edit(mod.modResults.contents);
    return mod;
  });

/** Imports a class into MainActivity and runs a Kotlin statement just before `super.onCreate`. */
const beforeActivityCreation = (className, statement) => (source) =>
  replaceOnce(
    replaceOnce(source, /^import expo\./m, `import ${className}\n$&`),
    /^( *)super\.onCreate\(/m,
    `$1${statement}\n$&`,
  );

/** Derives an Xcode project's next ids from `kind`. Random ones would make every prebuild differ from the last. */
function deriveIds(project, kind) {
  let idCount = 0;
  project.generateUuid = () =>
    createHash('sha256').update(`${kind} ${++idCount}`).digest('hex').slice(0, 24).toUpperCase();
}

module.exports = {beforeActivityCreation, replaceOnce, deriveIds, withFiles, withText};

// Rewrites ios/ and android/ from app.json, plugins/ and assets/. Edits made in those two folders are lost.
const fs = require('node:fs');
const path = require('node:path');
const {driftedFiles} = require('./Drift');
const {root} = require('./Expo');
const {generateProjects, readProjects} = require('./Projects');

const fresh = generateProjects();
const drifted = driftedFiles(readProjects(), fresh);
for (const name of drifted) {
  const file = path.join(root, name);
  if (fresh.has(name)) {
    fs.mkdirSync(path.dirname(file), {recursive: true});
    fs.writeFileSync(file, fresh.get(name), {mode: name.endsWith('/gradlew') ? 0o755 : 0o644});
  } else {
    fs.rmSync(file);
  }
}
console.log(`Updated ${drifted.length} of ${fresh.size} files in ios/ and android/.`);

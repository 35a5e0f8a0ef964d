// Checks the manifests, the plist, autolinking and codegen, and that ios/ and android/ are what app.json generates.
const {androidProblems} = require('./AndroidRules');
const {codegenProblems} = require('./Codegen');
const {driftedFiles} = require('./Drift');
const {linkedPackages} = require('./Expo');
const {iosProblems} = require('./IosRules');
const {linkingProblems, manifestsIn} = require('./Linking');
const {generateProjects, readProjects} = require('./Projects');

async function check() {
  const files = readProjects();
  const [ios, android] = ['ios', 'android'].map(linkedPackages);
  const problems = [
    ...(await androidProblems(files, manifestsIn(Object.values(android)))),
    ...iosProblems(files),
    ...linkingProblems('ios', Object.keys(ios)),
    ...linkingProblems('android', Object.keys(android)),
    ...codegenProblems('ios', ios),
    ...codegenProblems('android', android),
    ...driftedFiles(files, generateProjects()).map((name) => `${name} is as \`npm run prebuild:native\` writes it`),
  ];
  if (problems.length > 0) {
    console.error(['These do not hold:', ...problems].join('\n- '));
    process.exitCode = 1;
  } else {
    console.log(`The native projects keep every rule, and their ${files.size} files match app.json.`);
  }
}

check();
